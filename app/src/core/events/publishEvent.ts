import { eventsOperations as operations, type InputOf } from '@bahane/domain';
import { running } from '../runtime';
import { eventDraftSlice } from './slices';

const { unansweredChanged } = eventDraftSlice.actions;

/** A retry gives one event with the latest fields, from the same form or from its saved draft. */
export const publishEvent = running(
  async (input: InputOf<typeof operations.createEvent>, { server }, { dispatch, getState }) => {
    const {
      title,
      time: { startsAt },
      matchIds,
    } = input;
    const earlier = getState().eventDraft.unanswered;
    const isSameDraft = earlier?.title === title && earlier.startsAt === startsAt;
    const clientId = isSameDraft ? earlier.clientId : input.clientId;

    dispatch(unansweredChanged({ clientId, title, startsAt }));
    let event = await server.call(operations.createEvent, { ...input, clientId });
    if (event.status !== 'scheduled') {
      // The host has called the earlier one off, and means to publish anew.
      event = await server.call(operations.createEvent, input);
    } else if (clientId === earlier?.clientId) {
      event = await server.call(operations.editEvent, { ...input, eventId: event.id });
      await server.call(operations.inviteToEvent, { eventId: event.id, matchIds });
    }
    dispatch(unansweredChanged(null));
    return event;
  },
);
