import { createCrashReporter } from '../../mobile/src/modules/crashReports';

const setUp = sentryDsn => {
  const sentry = { init: jest.fn(), captureException: jest.fn() };
  createCrashReporter(sentry, { sentryDsn })(new Error('Boom'));
  return { sentry, options: sentry.init.mock.calls[0]?.[0] };
};
const DSN = 'https://key@sentry.test/1';

test('without a DSN, Sentry is never started or called', () => {
  const { sentry } = setUp(null);
  expect(sentry.init).not.toHaveBeenCalled();
  expect(sentry.captureException).not.toHaveBeenCalled();
});

test('with one, errors are sent and nothing else is collected', () => {
  const { sentry, options } = setUp(DSN);
  expect(sentry.captureException).toHaveBeenCalledWith(new Error('Boom'));
  expect(options).toMatchObject({
    dsn: DSN,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
  });
  expect(Object.values(options)).not.toContain(true);
  expect(Object.keys(options).join()).not.toMatch(/sample/i);
});

test('an event keeps its stack and loses every name, number, position and token', () => {
  const stacktrace = { frames: [{ function: 'flush', lineno: 12 }] };
  const sent = setUp(DSN).options.beforeSend({
    release: 'app.earshot@1.0.0',
    user: { email: 'maya@example.org' },
    request: { headers: { authorization: 'Bearer secret' } },
    extra: { lat: 51.5 },
    breadcrumbs: [{ message: 'Maya' }],
    message: 'Maya',
    exception: {
      values: [
        { type: 'Error', value: 'Maya already has this number.', stacktrace },
        { type: 'TypeError', value: "Cannot read property 'lat' of null" },
        {
          type: 'RangeError',
          value: 'Bad +447700900001 51.5,-0.12 maya@example.org abcdefghijKLMNOPQRSTuv',
        },
      ],
    },
  });
  expect(sent).toEqual({
    release: 'app.earshot@1.0.0',
    exception: {
      values: [
        { type: 'Error', value: '[removed]', stacktrace },
        { type: 'TypeError', value: "Cannot read property 'lat' of null" },
        { type: 'RangeError', value: `Bad${' [removed]'.repeat(4)}` },
      ],
    },
  });
});
