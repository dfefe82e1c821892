import type { ErrorEvent, StackFrame } from '@sentry/react-native';

/** A stack begins with its message, whose lines Sentry can mistake for frames. */
const isInCode = ({ filename = '', lineno }: StackFrame) =>
  lineno !== undefined && /\.(js|bundle|jsbundle)$/.test(filename);

/**
 * Keeps only what is known to be free of users' text: the kind of error, where in the code it
 * happened, and the kind of phone. Any message may quote what was typed, so none is sent.
 */
export function withoutUserContent(
  event: ErrorEvent,
  hint: { originalException?: unknown },
): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  const { code } = Object(hint.originalException) as { code?: unknown };
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk },
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map((error) => ({
        type: error.type,
        value: typeof code === 'string' && /^[A-Za-z_/-]+$/.test(code) ? code : '',
        stacktrace: { frames: error.stacktrace?.frames?.filter(isInCode) },
        mechanism: error.mechanism && { ...error.mechanism, data: undefined },
      })),
    },
  };
}
