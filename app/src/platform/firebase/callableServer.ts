import { callableFor, type InputOf, type Operation, type OutputOf } from '@bahane/domain';
import { httpsCallableFromURL } from 'firebase/functions';
import type { Server } from '../../core/runtime';
import type { FirebaseConnection } from './connect';
import { promptly } from './errors';

export function callableServer({ functions, functionsUrl }: FirebaseConnection): Server {
  return {
    async call<Op extends Operation>(operation: Op, input: InputOf<Op>) {
      const url = `${functionsUrl}/${callableFor(operation)}`;
      // The SDK sends an undefined field as null, which to us means "remove".
      const body: unknown = JSON.parse(JSON.stringify({ operation: operation.name, input }));
      const send = httpsCallableFromURL<unknown, OutputOf<Op>>(functions, url);
      return (await promptly(send(body))).data;
    },
    urlOf: (name, query) => `${functionsUrl}/${name}?${new URLSearchParams(query).toString()}`,
  };
}
