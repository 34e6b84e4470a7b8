import { isListing, reportActionsFor, type QueuedReport, type ReportAction } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { selectMemberId } from '../../../core/runtime';
import { Button, Checkbox, Notice, Screen, Sheet, SingleChoice, useSheet } from '../../design';
import { useAppSelector, useIsOnline } from '../../runtime';
import { ReasonField, type Preset } from '../ReasonField';
import { ReportEvidence } from './ReportEvidence';
import { useResolution } from './useResolution';

function presetsFor(action: ReportAction, { targetType }: QueuedReport): Preset[] {
  if (action === 'dismiss') return ['noBreach', 'handled'];
  return isListing(targetType)
    ? ['closed', 'duplicate', 'spam']
    : ['abuse', 'spam', 'sexual', 'fake'];
}

export function ReportReview({ report }: { report: QueuedReport }) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const isOwnCase = useAppSelector(selectMemberId) === report.author?.id;
  const sheet = useSheet();
  const { action, alsoRemove, reason, isSending, send } = useResolution(report);
  const chosen = reportActionsFor(report).find((one) => one === action.value);
  const removed = report.targetType === 'member' ? 'profile' : 'content';

  function effectOf(one: ReportAction) {
    if (one === 'remove') return t(`report.removes.${removed}`);
    return t(`report.effect.${one === 'suspend' && report.canBarAddress ? 'bar' : one}`);
  }

  return (
    <Screen
      title={t('review.title.report')}
      footer={
        isOwnCase ? (
          <Notice message={t('refusals.own-case')} />
        ) : (
          <Button label={t('report.decide')} disabled={!isOnline} onPress={sheet.show} />
        )
      }
    >
      <ReportEvidence report={report} />
      <Sheet
        {...sheet}
        title={t('report.decision')}
        footer={
          chosen && (
            <Button
              label={t(`report.confirm.${chosen}`)}
              variant={chosen === 'suspend' ? 'danger' : 'filled'}
              busy={isSending}
              onPress={send}
            />
          )
        }
      >
        <SingleChoice
          hideLabel
          label={t('report.decision')}
          hint={chosen && effectOf(chosen)}
          options={reportActionsFor(report).map((value) => ({
            value,
            label: t(`report.action.${value}`),
          }))}
          value={chosen}
          onChange={action.onChange}
        />
        {(chosen === 'warn' || chosen === 'suspend') && (
          <Checkbox
            label={t(`report.alsoRemove.${removed}`)}
            value={Boolean(alsoRemove.value)}
            onChange={alsoRemove.onChange}
          />
        )}
        {chosen && (
          <>
            <ReasonField
              reason={reason}
              presets={presetsFor(chosen, report)}
              {...(chosen !== 'dismiss' && report.author
                ? { hint: t('reason.forMember'), language: report.author.language }
                : { hint: t('reason.forLog') })}
            />
          </>
        )}
      </Sheet>
    </Screen>
  );
}
