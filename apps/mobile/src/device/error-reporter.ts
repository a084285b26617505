import { redactError } from '@care/domain/monitoring/redact-error';
import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import { modelName, osName, osVersion } from 'expo-device';

import type { ErrorReporter } from '../services/error-reporter.ts';

/** The other default integrations collect console output, URLs, causes or device identifiers. */
const INTEGRATION_NAMES = [
  'ReactNativeErrorHandlers',
  'Dedupe',
  'Release',
  'EventOrigin',
  'SdkInfo',
  'RewriteFrames',
];

/** Copies only the fields that are known to hold no personal data. */
function redactEvent(event: ErrorEvent, hint: { originalException?: unknown }): ErrorEvent {
  const { name, message } = redactError(hint.originalException);
  const { stacktrace, mechanism } = event.exception?.values?.at(-1) ?? {};
  // Sentry also parses the lines of a multi-line message as frames. Those have no column.
  const frames = stacktrace?.frames?.filter(
    ({ filename, colno }) => filename?.includes('bundle') && colno !== undefined,
  );

  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    tags: { modelName, operatingSystem: `${osName} ${osVersion}` },
    exception: { values: [{ type: name, value: message, mechanism, stacktrace: { frames } }] },
  };
}

/** Also reports uncaught errors and unhandled rejections. Without `dsn`, it sends nothing. */
export function createErrorReporter(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): ErrorReporter {
  init({
    dsn,
    sendDefaultPii: false,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATION_NAMES.includes(name)),
    beforeSend: redactEvent,
    maxBreadcrumbs: 0,
    // The native SDKs send these without calling `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
  return { reportError: (error) => void captureException(error) };
}
