import {
  matchingApi,
  selectAllowance,
  selectDeck,
  skipCard,
  watchDeck,
} from '@bahane/app/src/core/matching';
import { onTestFinished } from 'vitest';
import { openPhone } from '../../support/phone';

/** A phone with Discover open and its first hand dealt. */
export async function openDiscover(stage, member) {
  const phone = await openPhone(stage, member);
  const deck = () => selectDeck(phone.state());
  const ids = () => deck().cards.map(({ id }) => id);
  const watch = () => {
    const stop = phone.dispatch(watchDeck);
    onTestFinished(stop);
    return stop;
  };
  const settled = () => phone.until(({ dealing }) => !dealing.isBusy && !dealing.isStale);
  const { server } = phone.ports;
  const { call } = server;
  let stopWatching = watch();
  await settled();

  return {
    ...phone,
    deck,
    ids,
    settled,
    allowance: () => selectAllowance(phone.state(), stage.now()),
    skipTop: () => phone.dispatch(skipCard(ids()[0])).payload,
    invite: (memberId) => phone.dispatch(matchingApi.endpoints.sendInvite.initiate({ memberId })),
    async restart() {
      stopWatching();
      await phone.restart();
      stopWatching = watch();
    },
    /** Passes the server's replies to one operation through `onTheWay`. Returns how to stop. */
    intercept(name, onTheWay) {
      server.call = (operation, input) =>
        operation.name === name ? call(operation, input).then(onTheWay) : call(operation, input);
      return () => (server.call = call);
    },
    /** Keeps deals on their way until the returned function is called. */
    delayDeals() {
      let deliver;
      const delivery = new Promise((resolve) => (deliver = resolve));
      this.intercept('dealCards', (reply) => delivery.then(() => reply));
      return deliver;
    },
  };
}
