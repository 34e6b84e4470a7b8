import { AUTO_RESEND_WITHIN, chatOperations, messageTextSchema } from '@bahane/domain';
import {
  Failure,
  listen,
  problemOf,
  reconnected,
  selectIsOnline,
  selectMemberId,
  triage,
  type State,
  type UseCase,
} from '../runtime';
import { draftChanged, selectDraft } from './drafts';
import { outboxSlice, type OutgoingMessage } from './outbox';

const { queued, sent, failed, removed } = outboxSlice.actions;

export const sendMessage =
  (message: OutgoingMessage): UseCase =>
  (dispatch, _getState, { clock }) => {
    dispatch(queued({ ...message, askedAt: clock.now() }));
  };

export const sendDraft =
  (matchId: string): UseCase =>
  (dispatch, getState, { device }) => {
    const { data: text } = messageTextSchema.safeParse(selectDraft(getState(), matchId));
    if (!text) return;
    dispatch(sendMessage({ id: device.newId(), matchId, kind: 'text', text }));
    dispatch(draftChanged({ matchId, text: '' }));
  };

export const discardMessage = (id: string) => removed([id]);

export const selectMessageUnderWay = ({ outbox }: State) =>
  outbox.find(({ status }) => status === 'sending');

/** One at a time: they keep their order, and each needs the throttle as the last one left it. */
const sendWaiting: UseCase<Promise<void>> = async (
  dispatch,
  getState,
  { messages, server, crashes },
) => {
  const next = () => selectMessageUnderWay(getState());
  try {
    for (let message = next(); message; message = next()) {
      if (message.kind === 'photo') await server.call(chatOperations.sendPhoto, message);
      else await messages.send(selectMemberId(getState()), message);
      dispatch(sent(message.id));
    }
  } catch (error) {
    dispatch(failed(triage(error, crashes)));
  }
};

const resendRecent: UseCase = (dispatch, getState, { clock }) => {
  for (const entry of getState().outbox) {
    const wasCutOff = entry.status === 'failed' && entry.problem?.kind === 'failure';
    if (wasCutOff && clock.now() - entry.askedAt < AUTO_RESEND_WITHIN) dispatch(queued(entry));
  }
};

export const startSending: UseCase = (dispatch) => {
  const cutOff = () => void dispatch(failed(problemOf(new Failure('offline'))));
  // Whatever was on its way when the app last ended.
  cutOff();
  dispatch(
    listen({
      predicate: (_, state) =>
        !selectIsOnline(state) && state.outbox.some(({ status }) => status === 'sending'),
      effect: cutOff,
    }),
  );
  dispatch(listen({ actionCreator: reconnected, effect: () => dispatch(resendRecent) }));
  dispatch(
    listen({
      predicate: (action, state) => queued.match(action) && selectIsOnline(state),
      async effect(_, listener) {
        listener.unsubscribe();
        await dispatch(sendWaiting);
        listener.subscribe();
      },
    }),
  );
};
