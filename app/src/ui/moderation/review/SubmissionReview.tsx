import { auditActionOf, type ReviewVerdict, type SubmissionKind } from '@bahane/domain';
import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, IconButton, Row, Screen, Stack, Text, useSheet } from '../../design';
import { useAppNavigation, useIsOnline } from '../../runtime';
import { Waiting } from '../queue/Waiting';
import type { Preset } from '../ReasonField';
import { ReasonSheet } from '../ReasonSheet';
import { useDecision } from '../useDecision';

interface SubmissionReviewProps<Values extends FieldValues, Fields> {
  kind: SubmissionKind;
  item: { name: string; createdAt: number };
  subtitle?: string;
  /** The picture that its page will open with. */
  hero: ReactNode;
  review: (verdict: ReviewVerdict<Fields>) => Promise<{ error?: unknown }>;
  presets: readonly Preset[];
  /** The correction form, filled with the submission, and its fields. A claim has none. */
  form?: UseFormReturn<Values, unknown, Fields>;
  fields?: ReactNode;
  /** The submission as it stands. */
  children: ReactNode;
}

/** Approve, correct then approve, or reject: the same for everything that members add. */
export function SubmissionReview<Values extends FieldValues, Fields>({
  kind,
  item,
  subtitle,
  hero,
  review,
  presets,
  form,
  fields,
  children,
}: SubmissionReviewProps<Values, Fields>) {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const decide = useDecision(() => navigation.popTo('AdminQueue'));
  const rejection = useSheet();
  const [isCorrecting, setCorrecting] = useState(false);
  const [isSending, setSending] = useState(false);
  const isDirty = form?.formState.isDirty ?? false;
  if (isDirty && !isCorrecting) setCorrecting(true);

  async function send(verdict: ReviewVerdict<Fields>) {
    setSending(true);
    await decide(auditActionOf(verdict), review(verdict));
    setSending(false);
  }
  const approveCorrected = form?.handleSubmit((corrections) =>
    send({ status: 'approved', corrections }),
  );

  return (
    <Screen
      title={t(`review.title.${kind}`)}
      hero={!isCorrecting && hero}
      actions={
        form &&
        !isCorrecting && (
          <IconButton
            icon="edit-2"
            label={t('review.correct')}
            onPress={() => setCorrecting(true)}
          />
        )
      }
      footer={
        <Row gap="xs">
          <Button
            variant="tonal"
            label={t('review.reject')}
            disabled={!isOnline || isSending}
            onPress={rejection.show}
          />
          <Button
            flex
            icon={isDirty ? undefined : 'check'}
            label={t(isDirty ? 'review.approveCorrected' : 'review.approve')}
            busy={isSending && !rejection.open}
            disabled={!isOnline}
            onPress={() => (isDirty ? approveCorrected?.() : send({ status: 'approved' }))}
          />
        </Row>
      }
    >
      {!isCorrecting && (
        <Stack gap="xxs">
          <Text variant="label" tone="accent">
            {t(`review.title.${kind}`)}
          </Text>
          <Text variant="title" role="heading">
            {item.name}
          </Text>
          {subtitle ? (
            <Text variant="reading" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
          <Waiting since={item.createdAt} />
        </Stack>
      )}
      {isCorrecting ? fields : children}
      <DiscardGuard when={isDirty && !isSending} />
      <ReasonSheet
        {...rejection}
        danger
        title={t('review.rejectTitle')}
        hint={t('reason.forAuthor')}
        presets={presets}
        confirmLabel={t('review.reject')}
        onConfirm={(reason) => send({ status: 'rejected', reason })}
      />
    </Screen>
  );
}
