import { close, flush, getClient } from '@sentry/react-native';
import { text } from 'node:stream/consumers';
import {
  startLoopbackServer,
  type LoopbackServer,
} from '../../../../dev/testing/loopbackServer';
import { version } from '../../../../package.json';
import { createCrashReporter } from '../crashReporter';

const FLUSH_TIMEOUT_MS = 10_000;
const PRIVATE_VALUES = ['Bartholomew', 'repotted', '39.9042', '116.4074'];
const PRIVATE_MESSAGE = [
  'Cannot save Bartholomew at 39.9042,116.4074',
  '    at Bartholomew (repotted today:39:9042)',
  'Bartholomew@http://diary.example/repotted.js:116:4074',
  '    at Bartholomew (address at index.android.bundle:1:2)',
].join('\n');

let receiver: LoopbackServer;
let envelopes: string[];
let isReceiverResponding: boolean;

/** Returns an error with the stack that Hermes gives it in a release build. */
function createHermesError(message = PRIVATE_MESSAGE): Error {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at savePlant (address at index.android.bundle:1:4200)`;
  return error;
}

function startReporter() {
  const reporter = createCrashReporter(`http://key@${receiver.host}/1`);
  reporter.start();
  return reporter;
}

/** An envelope has three lines: its header, the item's header and the event. */
async function getSentEvent() {
  await flush();
  expect(envelopes).toHaveLength(1);
  return JSON.parse(envelopes[0]!.split('\n')[2]!);
}

// The SDK forwards an unhandled error to the previous handler, which would end the process.
beforeAll(() => ErrorUtils.setGlobalHandler(() => {}));

beforeEach(async () => {
  envelopes = [];
  isReceiverResponding = true;
  receiver = await startLoopbackServer(async (request, response) => {
    envelopes.push(await text(request));
    if (isReceiverResponding) {
      response.end('{}');
    }
  });
});

afterEach(async () => {
  await receiver.close();
  await close();
});

it.each([undefined, ''])('does not start the SDK when the DSN is %j', dsn => {
  const previousClient = getClient();
  createCrashReporter(dsn).start();
  expect(getClient()).toBe(previousClient);
});

it('sends the error type, the stack frames and the release', async () => {
  startReporter().captureError(createHermesError('Failed'));
  expect(await getSentEvent()).toEqual({
    event_id: expect.any(String),
    timestamp: expect.any(Number),
    platform: 'javascript',
    level: 'error',
    release: `sprigday@${version}`,
    sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
    exception: {
      values: [
        {
          type: 'TypeError',
          stacktrace: {
            frames: [
              {
                filename: 'app:///index.android.bundle',
                function: 'savePlant',
                lineno: 1,
                colno: 4200,
                in_app: true,
              },
            ],
          },
        },
      ],
    },
  });
});

it('reports an unhandled error', async () => {
  startReporter();
  await ErrorUtils.getGlobalHandler()(createHermesError(), true);
  expect(await getSentEvent()).toMatchObject({ level: 'fatal' });
});

it.each([
  ['a multi-line message', createHermesError()],
  ['a cause', new Error('Failed', { cause: createHermesError() })],
  ['an error name', Object.assign(new Error(), { name: 'Bartholomew' })],
  ['a thrown string', PRIVATE_MESSAGE],
  ['a thrown object', { Bartholomew: 'repotted', lat: 39.9042, lon: 116.4074 }],
])(
  'sends no nickname, diary text or coordinates from %s',
  async (_name, error) => {
    startReporter().captureError(error);
    const { timestamp } = await getSentEvent();
    const sentText = envelopes.join().replace(String(timestamp), '');
    expect(PRIVATE_VALUES.filter(value => sentText.includes(value))).toEqual(
      [],
    );
  },
);

it('returns at once while the receiver does not respond', async () => {
  isReceiverResponding = false;
  expect(startReporter().captureError(createHermesError())).toBeUndefined();
  expect(await getClient()?.flush(100)).toBe(false);
});

it('drops the report when the receiver is unreachable', async () => {
  const reporter = startReporter();
  await receiver.close();
  reporter.captureError(createHermesError());
  expect(await getClient()?.flush(FLUSH_TIMEOUT_MS)).toBe(true);
});
