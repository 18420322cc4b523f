import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';
import type { CrashReporter, DeviceInfo } from './types';

/** Also reports unhandled errors. Without a `dsn`, nothing is sent. */
export function createSentryCrashReporter(
  dsn: string | undefined,
  deviceInfo: DeviceInfo,
): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crash reports bypass beforeSend, and breadcrumbs hold URLs and on-screen text.
      maxBreadcrumbs: 0,
      beforeSend: scrubEvent,
    });
    Sentry.setTags({ ...deviceInfo });
  }
  return {
    captureError: (error, tags) =>
      void Sentry.captureException(error, { tags }),
  };
}
