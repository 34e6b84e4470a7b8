import { randomUUID } from 'node:crypto';
import { followSessions } from '@bahane/app/src/core/followSessions';
import { Failure, serverClock } from '@bahane/app/src/core/runtime';
import { mapValues } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { expect, onTestFinished, vi } from 'vitest';
import { emulatedFirebase, testLogin } from '../../dev/standIns/emulatedFirebase';
import { fakeHardware } from './fakeHardware';
import { LISTENER_PATIENCE } from './patience.mts';

const PATIENCE = { timeout: LISTENER_PATIENCE, interval: 10 };

/** Keeps the listeners that the server has not answered yet. */
function trackListeners(documents) {
  const unanswered = new Set();
  const tracked = (watch) => (target, listener) => {
    unanswered.add(listener);
    const answering = (tell) => (news) => (unanswered.delete(listener), tell(news));
    const stop = watch(target, mapValues(listener, answering));
    return answering(stop);
  };
  const { watch, watchList } = documents;
  return { unanswered, documents: { ...documents, ...mapValues({ watch, watchList }, tracked) } };
}

/**
 * A member's phone without its screens: the real store and Firestore adapters on the emulators.
 * Its calls reach the stage's server in this process. Other options replace ports.
 */
export async function openPhone(stage, member, { position = null, ...overrides } = {}) {
  const firebase = emulatedFirebase(inMemoryPersistence, {
    projectId: stage.projectId,
    name: randomUUID(),
  });
  const { auth, firestore } = firebase.connection;
  const { documents, unanswered } = trackListeners(firebase.ports.documents);
  const hardware = fakeHardware({ position });
  const crashes = [];
  const calls = [];
  let caller = member;
  let session;

  const call = (operation, input) => {
    if (!hardware.connection.get()) return Promise.reject(new Failure('unavailable'));
    calls.push(stage.call(caller, operation, input));
    return calls.at(-1);
  };
  const ports = {
    ...firebase.ports,
    ...hardware.ports,
    documents,
    server: { ...firebase.ports.server, call },
    clock: serverClock(stage),
    crashes: { report: (error) => crashes.push(error) },
    ...overrides,
  };
  const launch = async () => {
    session = undefined;
    const stop = followSessions(ports, (opened) => (session = opened));
    await vi.waitUntil(() => session, PATIENCE);
    return stop;
  };

  await ports.identity.signIn(testLogin(member.id));
  let quit = await launch();
  onTestFinished(async () => {
    quit();
    hardware.connection.set(false);
    await Promise.allSettled(calls);
    await deleteApp(auth.app);
    expect(crashes).toEqual([]);
  });
  // The test's first write must not meet a listener that is still opening: see patience.mts.
  await vi.waitUntil(() => unanswered.size === 0, PATIENCE);

  const until = (select) => vi.waitUntil(() => select(session.store.getState()), PATIENCE);
  return {
    ports,
    disk: hardware.disk,
    dispatch: (action) => session.store.dispatch(action),
    state: () => session.store.getState(),
    /** Resolves to the selector's value once that is truthy. */
    until,
    setInFront: hardware.foreground.set,
    async setOnline(isOnline) {
      await (isOnline ? enableNetwork : disableNetwork)(firestore);
      hardware.connection.set(isOnline);
    },
    /** Quits, runs `whileOff`, and starts again from what is on the disk. */
    async restart(whileOff?) {
      quit();
      await whileOff?.();
      quit = await launch();
    },
    async signInAs(other) {
      caller = other;
      await ports.identity.signIn(testLogin(other.id));
      await until((state) => state.session.memberId === other.id);
    },
  };
}
