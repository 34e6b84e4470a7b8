import { randomInt, randomUUID } from 'node:crypto';

export interface Random {
  /** An id that cannot be guessed. */
  id(): string;
  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number;
}

export const cryptoRandom: Random = { id: randomUUID, below: randomInt };
