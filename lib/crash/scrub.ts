import type { ErrorEvent, Exception } from '@sentry/react-native';
import type { Id } from '@domain/model';

// An error's message can quote anything, so only its type and its place in the code leave the device.
const scrubException = ({ type, mechanism, stacktrace }: Exception): Exception => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: {
    frames: stacktrace?.frames
      // A message of several lines is partly parsed as frames. Real ones lie in a bundle.
      ?.filter(({ filename }) => /\.(js|bundle|jsbundle|hbc)(\?|$)/.test(filename ?? ''))
      .map((frame) => ({
        filename: frame.filename?.split('?')[0],
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
      })),
  },
});

/** Rebuilds a report from the parts known to be harmless, so that nothing personal can ride along. */
export const scrub = (event: ErrorEvent, userId: Id | null | undefined): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  dist: event.dist,
  environment: event.environment,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  fingerprint: event.fingerprint,
  // Only a failed call has a fingerprint, and its message is ours.
  message: event.fingerprint && event.message,
  exception: event.exception && { values: event.exception.values?.map(scrubException) },
  user: userId ? { id: userId } : undefined,
});
