import type * as Sentry from '@sentry/react-native';
import type { Device } from '../types/device.types';
import type { BuildSettings } from './buildSettings';

// No pattern can find a person's name in a message, so only the engine's own messages are kept.
const ENGINE_ERRORS = ['TypeError', 'RangeError', 'ReferenceError'];
// Any word that could be a number, position, ID, token, address or link.
const DATA_WORD = /\S*[\d@/]\S*|\S{22,}/g;

const scrub = ({
  user,
  request,
  extra,
  breadcrumbs,
  message,
  logentry,
  ...event
}: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  ...event,
  exception: {
    values: event.exception?.values?.map(({ value = '', ...exception }) => ({
      ...exception,
      value: ENGINE_ERRORS.includes(exception.type ?? '')
        ? value.replace(DATA_WORD, '[removed]')
        : '[removed]',
    })),
  },
});

export const createCrashReporter = (
  sentry: Pick<typeof Sentry, 'init' | 'captureException'>,
  { sentryDsn }: Pick<BuildSettings, 'sentryDsn'>,
): Device['reportCrash'] => {
  if (!sentryDsn) return () => {};
  // Native crashes bypass `beforeSend`, so nothing personal may be collected in the first place.
  // There is no sample rate here because even 0 installs tracing.
  sentry.init({
    dsn: sentryDsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableMemoryIntrospection: false,
    maxBreadcrumbs: 0,
    beforeSend: scrub,
  });
  return error => void sentry.captureException(error);
};
