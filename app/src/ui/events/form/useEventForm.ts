import {
  eventFields,
  invitedMatchesSchema,
  type EventSummary,
  type RefusalCode,
} from '@bahane/domain';
import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod/v3';
import { eventDraftChanged, eventsApi, type EventDraft } from '../../../core/events';
import { problemOf } from '../../../core/runtime';
import { useHaptics } from '../../design';
import {
  resolverOf,
  useAppDispatch,
  useAppNavigation,
  usePorts,
  useProblemText,
} from '../../runtime';

const schema = eventFields.extend({ matchIds: invitedMatchesSchema });

/** Refusals that are about one field are shown beside it. */
const FIELD_OF: Partial<Record<RefusalCode, keyof EventDraft>> = {
  'starts-in-past': 'time',
  'starts-too-late': 'time',
  'ends-in-past': 'time',
  'venue-gone': 'place',
  'seats-already-taken': 'capacity',
  'business-only': 'type',
};

export interface EventFormOptions {
  initial: EventDraft;
  /** The event to change. Without it, a new one is published. */
  editing?: EventSummary;
  /** Saves what is typed as the member's draft. */
  keepsDraft?: boolean;
}

export type EventFormControl = ReturnType<typeof useEventForm>['form']['control'];

export function useEventForm({ initial, editing, keepsDraft }: EventFormOptions) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const problemText = useProblemText();
  const haptics = useHaptics();
  const { device } = usePorts();
  const [clientId] = useState(() => device.newId());
  const [create] = eventsApi.useCreateEventMutation();
  const [edit] = eventsApi.useEditEventMutation();
  const [invite] = eventsApi.useInviteToEventMutation();
  const form = useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
    resolver: resolverOf(schema),
    defaultValues: initial,
  });
  const { subscribe } = form;

  useEffect(() => {
    if (!keepsDraft) return undefined;
    // The store freezes what it is given, and the form goes on changing its values in place.
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => dispatch(eventDraftChanged(cloneDeep(values))),
    });
  }, [keepsDraft, subscribe, dispatch]);

  const submit = form.handleSubmit(async ({ matchIds, ...fields }) => {
    try {
      if (editing) {
        await edit({ ...fields, eventId: editing.id }).unwrap();
        if (matchIds.length > 0) await invite({ matchIds, eventId: editing.id }).unwrap();
        navigation.goBack();
      } else {
        const { id } = await create({ ...fields, matchIds, clientId }).unwrap();
        if (keepsDraft) dispatch(eventDraftChanged(null));
        navigation.replace('Event', { eventId: id });
      }
      haptics.play('success');
    } catch (error) {
      const problem = problemOf(error);
      const field = problem.kind === 'refusal' ? FIELD_OF[problem.code] : undefined;
      form.setError(field ?? 'root', { type: 'server', message: problemText(problem) });
    }
  });

  return { form, submit };
}
