import {
  addBreadcrumb,
  type ErrorEvent,
  flush,
  getClient,
  type ReactNativeOptions,
  setContext,
} from '@sentry/react-native';

import { startCrashReporter } from './crashReporter';

const mockSendEnvelope = jest.fn();

// The real SDK builds each event. Its transport, and the integration that calls Metro, are replaced.
jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which a real timer would keep alive.
  jest.useFakeTimers({ advanceTimers: true });
  const sentry = jest.requireActual('@sentry/react-native');
  return {
    ...sentry,
    init: (options: ReactNativeOptions) =>
      sentry.init({
        ...options,
        transport: () => ({ send: mockSendEnvelope, flush: async () => true }),
        integrations: (integrations: { name: string }[]) =>
          integrations.filter(({ name }) => name !== 'DebugSymbolicator'),
      }),
  };
});

const DSN = 'https://key@sentry.invalid/1';
const ITEM_NAME = 'Wool coat';
const SPACE_NAME = 'Attic';
const MEMO =
  'Gift\nat Grandma (Lisbon.txt:1:7)\nat the safe:4711:9034\nanna@example.com/receipt.js';
const PHOTO_PATH = 'photos/0b9f6c1e-52d4-4c0a-9a57-3f1d2e8b7c64.jpg';
const USER_TEXT_PATTERN =
  /Wool|Attic|Gift|Grandma|Lisbon|\b4711\b|anna|0b9f6c1e/;
const ITEM = {
  name: ITEM_NAME,
  spaceName: SPACE_NAME,
  memo: MEMO,
  photoPath: PHOTO_PATH,
};

/** Returns an error with the stack format of a Hermes release build. */
function buildError(message: string, options?: ErrorOptions) {
  const error = new TypeError(message, options);
  error.stack = `TypeError: ${message}\n    at saveItem (address at main.jsbundle:1:52000)`;
  return error;
}

async function sendError(error: unknown) {
  startCrashReporter(DSN).captureException(error);
  await flush();
  expect(mockSendEnvelope).toHaveBeenCalledTimes(1);
  const [envelope] = mockSendEnvelope.mock.calls[0];
  const [, [[, event]]] = envelope;
  return { envelopeText: JSON.stringify(envelope), event: event as ErrorEvent };
}

beforeEach(() => {
  mockSendEnvelope.mockReset().mockResolvedValue({});
});

it.each([
  ['an item name in the message', buildError(`Cannot bind "${ITEM_NAME}"`)],
  ['a space name in the message', buildError(`Duplicate ${SPACE_NAME}`)],
  ['a photo path in the message', buildError(`ENOENT, open '${PHOTO_PATH}'`)],
  ['a memo whose lines parse as frames', buildError(`Cannot bind ${MEMO}`)],
  ['a memo in the cause', buildError('Failed', { cause: buildError(MEMO) })],
  ['an item as the cause', buildError('Failed', { cause: ITEM })],
  ['an item assigned to the error', Object.assign(buildError('Failed'), ITEM)],
  ['a thrown item', ITEM],
  ['a thrown string', ITEM_NAME],
])('sends no user text for %s', async (_description, error) => {
  const { envelopeText } = await sendError(error);

  expect(envelopeText).not.toMatch(USER_TEXT_PATTERN);
});

it('sends no breadcrumbs', async () => {
  startCrashReporter(DSN);
  addBreadcrumb({ message: ITEM_NAME });

  const { envelopeText } = await sendError(buildError('Failed'));

  expect(envelopeText).not.toMatch(USER_TEXT_PATTERN);
});

it('sends the error type and the bytecode address', async () => {
  const { event } = await sendError(buildError('Failed'));

  expect(event.exception?.values).toMatchObject([
    {
      type: 'TypeError',
      stacktrace: { frames: [{ lineno: 1, colno: 52000 }] },
    },
  ]);
});

it('sends the device model without the device name', async () => {
  setContext('device', { model: 'iPhone16,1', name: 'Work phone' });

  const { event } = await sendError(buildError('Failed'));

  expect(event.contexts).toEqual({ device: { model: 'iPhone16,1' } });
});

it('turns off the data that native reports would carry past beforeSend', () => {
  startCrashReporter(DSN);

  expect(getClient()?.getOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
  });
});

it('sends nothing without a dsn', async () => {
  startCrashReporter(undefined).captureException(buildError('Failed'));
  await flush();

  expect(mockSendEnvelope).not.toHaveBeenCalled();
});

it('hides a failed send from the caller', async () => {
  mockSendEnvelope.mockRejectedValue(new Error('Network request failed'));

  await expect(sendError(buildError('Failed'))).resolves.toBeDefined();
});
