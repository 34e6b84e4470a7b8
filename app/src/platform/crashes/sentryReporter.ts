import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../../core/runtime';
import { scrub } from './scrub';

export function sentryReporter(dsn: string): CrashReporter {
  init({
    dsn,
    sendDefaultPii: false,
    beforeSend: scrub,
    // Native crashes bypass `beforeSend`, so breadcrumbs are never collected at all.
    maxBreadcrumbs: 0,
    // It would report every opening of the app, and the privacy notice names only crashes.
    enableAutoSessionTracking: false,
  });
  return { report: (error) => captureException(error) };
}
