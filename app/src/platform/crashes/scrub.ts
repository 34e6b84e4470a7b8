import { pick } from 'es-toolkit/object/pick';
import type { ErrorEvent } from '@sentry/react-native';

/**
 * Keeps what locates a fault: the error's type and stack, the build and the phone's model. Its
 * message and the breadcrumbs go, since they can quote an address, a token or a member's words.
 */
export function scrub(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map((error) =>
        pick(error, ['type', 'stacktrace', 'mechanism']),
      ),
    },
  };
}
