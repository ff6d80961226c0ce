import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import { version } from '../../../package.json';
import type { CrashReporter } from '../crashReporter';
import { sanitizeCrashEvent } from './sanitizeCrashEvent';

/** Does nothing without `dsn`. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { start() {}, captureError() {} };
  }
  return {
    start() {
      init({
        dsn,
        release: `sprigday@${version}`,
        // The native SDKs bypass `beforeSend` and keep unsent reports on disk.
        enableNative: false,
        enableNativeNagger: false,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        defaultIntegrations: false,
        integrations: [
          reactNativeErrorHandlersIntegration(),
          createReactNativeRewriteFrames(),
          dedupeIntegration(),
        ],
        beforeSend: sanitizeCrashEvent,
      });
    },
    captureError(error) {
      captureException(error);
    },
  };
}
