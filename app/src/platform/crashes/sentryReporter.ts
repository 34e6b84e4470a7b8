import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../../core/runtime';
import { scrub } from './scrub';

export function sentryReporter(dsn: string): CrashReporter {
  // Native crashes bypass `beforeSend`, so breadcrumbs are never collected at all.
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrub });
  return { report: (error) => captureException(error) };
}
