import { randomUUID } from 'node:crypto';
import { TRIGGERS } from '@bahane/functions/src/createServer';
import { once, retry } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { onTestFinished } from 'vitest';
import { emulatedFirebase, testLogin } from '../../../dev/standIns/emulatedFirebase';

const REPLY_LOST = 0.1;
const REPEATED_IN_FLIGHT = 0.1;
/** The app gives up on a slow request, and its member tries again. */
const WHILE_SLOW = { retries: 5, shouldRetry: (error) => error.code === 'slow' };

const { announceMessage } = Object.fromEntries(TRIGGERS);

/** A member's way to the server, on a network that loses replies and so makes them repeat calls. */
export function unreliablePhone(stage, ledger, profile, dice) {
  async function overTheNetwork(name: string, request) {
    const send = () => ledger.witness(profile.id, name, request);
    if (dice.chance(REPLY_LOST)) return [await send(), await send()];
    return Promise.all(dice.chance(REPEATED_IN_FLIGHT) ? [send(), send()] : [send()]);
  }

  const apps = [];
  onTestFinished(() => Promise.all(apps.map(deleteApp)));
  const messagesPort = once(async () => {
    const { connection, ports } = emulatedFirebase(inMemoryPersistence, {
      projectId: stage.projectId,
      name: randomUUID(),
    });
    apps.push(connection.auth.app);
    await retry(() => ports.identity.signIn(testLogin(profile.id)), WHILE_SLOW);
    return ports.messages;
  });

  return {
    /** The last reply, or undefined if every try was refused. */
    async call(operation, input) {
      const tries = await overTheNetwork(operation.name, () =>
        stage.call(profile, operation, input),
      );
      return tries.findLast(({ refusal }) => !refusal)?.reply;
    },

    /** Through the app's own adapter and the security rules. */
    async sendMessage(matchId: string) {
      const [port, id] = [await messagesPort(), dice.id()];
      const tries = await overTheNetwork('sendMessage', async () => {
        await retry(() => port.send(profile.id, { id, matchId, text: id }), WHILE_SLOW);
        await announceMessage.run(stage.backend, { channelId: matchId, clientId: id });
      });
      const refusals = tries.map(({ refusal }) => refusal);
      ledger.messages.push({ text: id, matchId, senderId: profile.id, refusals });
    },
  };
}
