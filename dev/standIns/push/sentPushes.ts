import type { PushContent } from '@bahane/domain';
import { mapValues, pick } from 'es-toolkit';
import { DEV_PROJECT, devStack } from '../../addresses';
import { SENT_PUSHES } from '../../functions/fakePushService';

const TOKEN_KEY = 'bahane.pushToken';
const PUSHES_READ = 20;

export type ReceivedPush = PushContent & { id: string };

interface QueryRow {
  document?: { fields: Record<keyof ReceivedPush, { stringValue: string }> };
}

/** Each tab is a phone of its own. */
export function tabToken(): string {
  const token = sessionStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(TOKEN_KEY, token);
  return token;
}

export const voidTabToken = () => sessionStorage.removeItem(TOKEN_KEY);

/** What the server last sent to this tab, newest first. No rule allows it, so it asks as the emulator's owner. */
export async function readSentPushes(): Promise<ReceivedPush[]> {
  const { host, firestore } = devStack();
  const structuredQuery = {
    from: [{ collectionId: SENT_PUSHES }],
    where: {
      fieldFilter: {
        field: { fieldPath: 'to.token' },
        op: 'EQUAL',
        value: { stringValue: tabToken() },
      },
    },
    orderBy: [{ field: { fieldPath: 'sentAt' }, direction: 'DESCENDING' }],
    limit: PUSHES_READ,
  };
  const response = await fetch(
    `http://${host}:${firestore}/v1/projects/${DEV_PROJECT}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery }),
    },
  );
  return ((await response.json()) as QueryRow[])
    .flatMap(({ document }) =>
      document ? [pick(document.fields, ['id', 'kind', 'path', 'title', 'body'])] : [],
    )
    .map((fields) => mapValues(fields, ({ stringValue }) => stringValue) as ReceivedPush);
}
