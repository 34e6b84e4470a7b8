import { resolutionFields, type QueuedReport } from '@bahane/domain';
import { useController, useForm } from 'react-hook-form';
import { moderationApi } from '../../../core/moderation';
import { resolverOf, useAppNavigation } from '../../runtime';
import { useDecision } from '../useDecision';

export function useResolution({ id: reportId, targetType }: QueuedReport) {
  const navigation = useAppNavigation();
  const decide = useDecision(() => navigation.popTo('AdminQueue'));
  const [resolve] = moderationApi.useResolveReportMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: resolverOf(resolutionFields),
    // A member is mostly reported for how they behave, not for their name or photo.
    defaultValues: { reason: '', alsoRemove: targetType !== 'member' },
  });
  const submit = handleSubmit((fields) => decide(fields.action, resolve({ reportId, ...fields })));
  return {
    action: useController({ control, name: 'action' }).field,
    alsoRemove: useController({ control, name: 'alsoRemove' }).field,
    reason: useController({ control, name: 'reason' }),
    isSending: formState.isSubmitting,
    send: () => submit(),
  };
}
