import type { ErrorEvent } from '@sentry/react-native';

const REDACTED = '[redacted]';
const PERSONAL_DATA_PATTERNS = [
  // A double-quoted value, which is how error messages quote input and JSON.
  /"[^"]*"/g,
  // A query string or fragment.
  /[?#][\w-]+=\S*/g,
  /Bearer\s+\S+/gi,
  // An email address.
  /\S+@\S+/g,
  // A token or JWT: a long unbroken run that contains a digit.
  /(?=[\w.+=-]*\d)[\w.+=-]{24,}/g,
  // A phone number, postcode, account number or sign-in code.
  /\+?\d(?:[\s()-]*\d){5,}/g,
  // Names and addresses are Japanese, and technical messages are ASCII.
  /[^\s -~]+(?:[\s\d-]*[^\s -~]+)*(?:\s?\d[\d-]*)?/g,
];

function redactText(text: string): string {
  return PERSONAL_DATA_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, REDACTED),
    text,
  );
}

/** Keeps only the fields that cannot hold personal data, and redacts the messages. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, react_native_context, trace } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: event.tags,
    contexts: { os, react_native_context, trace },
    message: event.message && redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(
        ({ type, value, stacktrace, mechanism }) => ({
          type,
          value: value && redactText(value),
          stacktrace,
          mechanism,
        }),
      ),
    },
  };
}
