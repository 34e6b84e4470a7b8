import { MINUTE, typedText, type RateLimit } from '../kernel';

// firestore.rules repeats these two limits, and its tests hold it to them.
export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGE_RATE: RateLimit = { max: 60, windowMs: MINUTE };

export const MESSAGES_PER_PAGE = 30;

/** In pixels: enough for a photo's colours, too few to make anything out. */
export const PHOTO_BLUR_EDGE = 8;

/** An unsent message goes out by itself if the connection returns this soon. Later it may mislead. */
export const AUTO_RESEND_WITHIN = 5 * MINUTE;

export const messageTextSchema = typedText({ min: 1, max: MAX_MESSAGE_LENGTH, multiline: true });

/** A client writes only text. The server posts the other kinds. */
export type MessageContent =
  | { kind: 'text'; text: string }
  /** Only the id, so that whoever draws the card has to pass the event's visibility rule. */
  | { kind: 'event'; eventId: string }
  /** `blur` is base64 WebP. The photo itself is fetched when its reader asks for it. */
  | { kind: 'photo'; blur: string; aspectRatio: number }
  | { kind: 'removed' };

export type Message = MessageContent & {
  /** The sender's `clientId`, so that a resend lands on the same document. */
  id: string;
  /** Null once the sender has deleted their account. */
  senderId: string | null;
  sentAt: number;
};

export const chatPath = (matchId: string) => `/chats/${matchId}`;

/** Names a message outside its chat. */
export const messageKey = (matchId: string, messageId: string) => `${matchId}_${messageId}`;
