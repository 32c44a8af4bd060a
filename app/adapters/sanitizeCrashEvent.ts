import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_FILE_NAMES = [
  'app:///main.jsbundle',
  'app:///index.android.bundle',
];

// Sentry takes the type from a `name` property, which on an item or a space is user text.
const ERROR_TYPE_PATTERN = /^[\w.]*(Error|Exception)$/;

/** Hermes reports a bytecode address as a column of line 1. */
function isBytecodeFrame({ filename = '', lineno }: StackFrame): boolean {
  return BUNDLE_FILE_NAMES.includes(filename) && lineno === 1;
}

/**
 * Sentry parses the lines of a multi-line message as frames, so a function name
 * can be user text. Only the address is kept: the source map restores the name.
 */
function sanitizeFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(isBytecodeFrame)
    .map(({ filename, lineno, colno, in_app }) => ({
      filename,
      lineno,
      colno,
      in_app,
    }));
}

function sanitizeException({
  type = '',
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: { frames: sanitizeFrames(stacktrace?.frames) },
  };
}

/** Builds a new event from an allowlist of the fields that cannot hold user text. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    debug_meta: event.debug_meta,
    contexts: { device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
