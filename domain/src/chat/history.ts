import { MESSAGES_PER_PAGE, type Message } from './message';

/** The end of a chat, without gaps, newest first. */
export interface ChatHistory {
  messages: Message[];
  hasOlder: boolean;
}

const isFull = (page: Message[]) => page.length === MESSAGES_PER_PAGE;

export const historyOf = (newestPage: Message[]): ChatHistory => ({
  messages: newestPage,
  hasOlder: isFull(newestPage),
});

/** Keeps what has slid out of the newest page, unless messages may be missing in between. */
export function withNewestPage(known: ChatHistory, page: Message[]): ChatHistory {
  const seam = known.messages.findIndex(({ id }) => id === page.at(-1)?.id);
  if (seam === -1) return historyOf(page);
  return { ...known, messages: [...page, ...known.messages.slice(seam + 1)] };
}

/** Adds the page that came before `beforeId`, unless the history no longer ends there. */
export function withOlderPage(known: ChatHistory, beforeId: string, page: Message[]): ChatHistory {
  if (known.messages.at(-1)?.id !== beforeId) return known;
  return { messages: [...known.messages, ...page], hasOlder: isFull(page) };
}
