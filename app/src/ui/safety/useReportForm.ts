import { reportFields, type ReportSubject } from '@bahane/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { safetyApi } from '../../core/safety';
import { showToast } from '../design';
import { resolverOf } from '../runtime';
import { useBlock, type NamedMember } from './useBlock';

export interface ReportFormOptions {
  subject: ReportSubject;
  author?: NamedMember | null;
  onClose: () => void;
  onBlocked?: () => void;
}

export function useReportForm({ subject, author, onClose, onBlocked }: ReportFormOptions) {
  const { t } = useTranslation('safety');
  const [report, { error }] = safetyApi.useReportMutation();
  const { block } = useBlock();
  const [blocksToo, setBlocksToo] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: resolverOf(reportFields),
    defaultValues: { detail: '' },
  });
  const reason = useController({ control, name: 'reason' });

  // The report goes first: after a block its content is out of the reporter's sight.
  const submit = handleSubmit(async (fields) => {
    if ((await report({ ...subject, ...fields })).error) return;
    const blocked = blocksToo ? author : null;
    if (blocked && !(await block(blocked, 'report.doneAndBlocked'))) return;
    onClose();
    reset();
    if (blocked) onBlocked?.();
    else showToast(t('report.done'), { tone: 'success' });
  });

  return {
    control,
    reason,
    blocksToo,
    setBlocksToo,
    error,
    isSending: formState.isSubmitting,
    send: () => submit(),
  };
}
