import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const CLASS_NAME = /^[A-Z][A-Za-z]{0,60}$/;
const SCRIPT = /^[\w.-]+\.(js|bundle|jsbundle)$/;
const FUNCTION_NAME = /^[\w$.<>]{1,100}$/;

/** Keeps only frames in the app's scripts, since a message of several lines can be misread as frames. */
function scrubFrame(frame: StackFrame): StackFrame[] {
  const script = frame.filename?.split(/[?#]/)[0]?.split('/').at(-1) ?? '';
  if (!SCRIPT.test(script)) return [];
  const { lineno, colno, function: name = '' } = frame;
  return [
    {
      filename: `app:///${script}`,
      function: FUNCTION_NAME.test(name) ? name : '?',
      lineno,
      colno,
    },
  ];
}

const scrubException = ({ type = '', stacktrace, mechanism }: Exception): Exception => ({
  type: CLASS_NAME.test(type) ? type : 'Error',
  value: 'Message withheld',
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) ?? [] },
});

/**
 * A report made afresh from the kind of error and where it happened. Listing what stays, and not
 * what goes, keeps out whatever a later version of the SDK starts to collect.
 */
export function scrubReport(event: ErrorEvent): ErrorEvent | null {
  const { type, event_id, timestamp, platform, level, release, dist, environment } = event;
  const values = event.exception?.values?.map(scrubException);
  if (!values?.length) return null;
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment },
    sdk: { settings: { infer_ip: 'never' } },
    exception: { values },
  };
}
