import { deflateSync, inflateSync } from 'node:zlib';

/** Compressed JSON. Firestore would send and decode the same value field by field, far slower. */
export type Packed<Value> = Buffer & { readonly holds?: Value };

export const pack = <Value>(value: Value): Packed<Value> => deflateSync(JSON.stringify(value));

export const unpack = <Value>(packed: Packed<Value>) =>
  JSON.parse(inflateSync(packed).toString()) as Value;
