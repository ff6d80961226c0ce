import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^[\w$]*(Error|Exception)$/;
const FUNCTION_NAME_PATTERN = /^[\w$.]+$/;
/** The release bundles, as the SDK's frame rewriting names them. */
const BUNDLE_FILENAMES = [
  'app:///index.android.bundle',
  'app:///main.jsbundle',
];

/**
 * A stack starts with the message, and the SDK reads any line of it that resembles a frame as one.
 * Only frames in the app's bundle are kept, and no function name that occurs in the message.
 */
function sanitizeFrames(frames: StackFrame[], message: string): StackFrame[] {
  return frames
    .filter(frame => BUNDLE_FILENAMES.includes(frame.filename ?? ''))
    .map(({ filename, lineno, colno, function: name = '' }) => ({
      filename,
      lineno,
      colno,
      function:
        FUNCTION_NAME_PATTERN.test(name) && !message.includes(name)
          ? name
          : undefined,
      in_app: true,
    }));
}

function sanitizeException({
  type = '',
  value = '',
  stacktrace,
}: Exception): Exception {
  const frames = sanitizeFrames(stacktrace?.frames ?? [], value);
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    stacktrace: frames.length > 0 ? { frames } : undefined,
  };
}

/** Rebuilds `event` from an allowlist. Messages are dropped because they can quote the user's text. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level,
    release: event.release,
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
