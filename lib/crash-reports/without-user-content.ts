import type { ErrorEvent } from '@sentry/react-native';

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
        stacktrace: error.stacktrace,
        mechanism: error.mechanism && { ...error.mechanism, data: undefined },
      })),
    },
  };
}
