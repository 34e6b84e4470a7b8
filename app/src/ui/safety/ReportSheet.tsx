import { REPORT_DETAIL_LENGTH, reportReasonsFor } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import {
  Checkbox,
  FormFooter,
  FormTextField,
  Notice,
  Sheet,
  SingleChoice,
  Text,
  useOffline,
} from '../design';
import { useProblemText } from '../runtime';
import { useReportForm, type ReportFormOptions } from './useReportForm';

/** The form outlives the sheet, so a stray swipe loses nothing that was typed. */
export function ReportSheet({ open, ...options }: ReportFormOptions & { open: boolean }) {
  const { t } = useTranslation(['safety', 'runtime']);
  const problemText = useProblemText();
  const form = useReportForm(options);
  const { subject, author, onClose } = options;
  const { field: reason, fieldState } = form.reason;
  // The sheet covers the banner that would say so.
  const problem = useOffline()
    ? t('runtime:failure.offline')
    : form.error && problemText(form.error);

  return (
    <Sheet
      open={open}
      onClose={onClose}
      footer={
        <FormFooter
          label={t('report.send')}
          problem={problem}
          busy={form.isSending}
          onPress={form.send}
        />
      }
      title={t(`report.action.${subject.targetType}`)}
    >
      <Text tone="secondary">{t('report.intro')}</Text>
      <SingleChoice
        label={t('report.reason')}
        options={reportReasonsFor(subject.targetType).map((value) => ({
          value,
          label: t(`reason.${value}`),
        }))}
        value={reason.value}
        onChange={reason.onChange}
        error={fieldState.error && t('report.reasonMissing')}
      />
      {reason.value === 'danger' && (
        <Notice tone="warning" icon="phone" message={t('report.emergency')} />
      )}
      <FormTextField
        control={form.control}
        name="detail"
        label={t(reason.value === 'other' ? 'report.detail' : 'report.optionalDetail')}
        limit={REPORT_DETAIL_LENGTH.max}
        multiline
      />
      {author && (
        <Checkbox
          label={t('report.blockToo', { name: author.displayName })}
          value={form.blocksToo}
          onChange={form.setBlocksToo}
        />
      )}
    </Sheet>
  );
}
