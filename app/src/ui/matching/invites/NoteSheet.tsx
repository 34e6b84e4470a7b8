import { INVITE_MESSAGE_MAX_LENGTH, inviteMessageSchema, type MemberSummary } from '@bahane/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { Button, FormTextField, Sheet, type Closable } from '../../design';
import { resolverOf, useIsOnline } from '../../runtime';
import { useInvite } from './useInvite';

const resolver = resolverOf(z.object({ message: inviteMessageSchema }));

/** Key it by the member and keep it mounted: the note then survives a closing or a failure. */
export function NoteSheet({ member, ...sheet }: Closable & { member: MemberSummary }) {
  const { t } = useTranslation('matching');
  const isOnline = useIsOnline();
  const { invite, isInviting } = useInvite();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { message: '' } });
  const send = handleSubmit(async ({ message }) => {
    if (await invite(member, message)) sheet.onClose();
  });

  return (
    <Sheet {...sheet} title={t('invite.noteTitle', { name: member.displayName })}>
      <FormTextField
        control={control}
        name="message"
        label={t('invite.noteLabel')}
        placeholder={t('invite.noteExample')}
        limit={INVITE_MESSAGE_MAX_LENGTH}
        multiline
      />
      <Button
        label={t('invite.send')}
        icon="cup"
        busy={isInviting}
        disabled={!isOnline}
        onPress={send}
      />
    </Sheet>
  );
}
