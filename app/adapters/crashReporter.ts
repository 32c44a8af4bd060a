import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from '@app/services/systemServices';

import { sanitizeCrashEvent } from './sanitizeCrashEvent';

/**
 * Without a `dsn`, Sentry sends nothing. `Sentry.wrap` and the navigation
 * integration are left out because they record item and space names.
 */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  // No sample rate is set: even 0 installs the tracing or replay integration.
  init({
    dsn,
    beforeSend: sanitizeCrashEvent,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
  });
  return {
    captureException(error) {
      captureException(error);
    },
  };
}
