import { createApnsSender } from './apnsSender.js';
import { createFcmSender } from './fcmSender.js';

const DEVICE = { token: 'device-token' };
const SILENT_MESSAGE = { data: { type: 'sync' }, collapseId: 'sync' };
const ALERT_MESSAGE = {
  alert: { kind: 'alerts', title: 'Title', body: 'Body' },
  data: { target: { route: 'Alerts' } },
  collapseId: 'a'.repeat(100),
};

describe('FCM', () => {
  async function buildMessage(message) {
    const send = jest.fn();
    await createFcmSender({ send }).send(DEVICE, message);
    return send.mock.calls[0][0];
  }

  function sendWithError(code, message = code) {
    const send = () => Promise.reject(Object.assign(new Error(message), { code }));
    return createFcmSender({ send }).send(DEVICE, SILENT_MESSAGE);
  }

  test('a silent push carries data only', async () => {
    expect(await buildMessage(SILENT_MESSAGE)).toEqual({
      token: 'device-token',
      data: { body: '{"type":"sync"}' },
      android: { priority: 'high', collapseKey: 'sync' },
    });
  });

  test('an alert uses the channel of its kind', async () => {
    expect(await buildMessage(ALERT_MESSAGE)).toMatchObject({
      notification: { title: 'Title', body: 'Body' },
      android: { notification: { channelId: 'alerts' } },
    });
  });

  test('an unregistered token is invalid', async () => {
    expect(await sendWithError('messaging/registration-token-not-registered')).toBe(
      'invalid_token',
    );
  });

  test('a malformed token is invalid', async () => {
    expect(
      await sendWithError('messaging/invalid-argument', 'The registration token is not valid'),
    ).toBe('invalid_token');
  });

  test('a malformed message does not invalidate the token', async () => {
    await expect(sendWithError('messaging/invalid-argument', 'Message is too big')).rejects.toThrow(
      'too big',
    );
  });
});

describe('APNs', () => {
  function createSender(failed = []) {
    const send = jest.fn().mockResolvedValue({ failed });
    return { send, sender: createApnsSender({ provider: { send }, bundleId: 'app.squadcurve' }) };
  }

  async function buildRequest(message) {
    const { send, sender } = createSender();
    await sender.send(DEVICE, message);
    const [notification] = send.mock.calls[0];
    return { headers: notification.headers(), payload: JSON.parse(notification.compile()) };
  }

  test('a silent push is a background push of priority 5', async () => {
    const { headers, payload } = await buildRequest(SILENT_MESSAGE);
    expect(headers).toMatchObject({
      'apns-push-type': 'background',
      'apns-priority': 5,
      'apns-topic': 'app.squadcurve',
    });
    expect(payload).toEqual({ aps: { 'content-available': 1 }, body: { type: 'sync' } });
  });

  test('an alert carries its text and target', async () => {
    expect((await buildRequest(ALERT_MESSAGE)).payload).toMatchObject({
      aps: { alert: { title: 'Title', body: 'Body' } },
      body: { target: { route: 'Alerts' } },
    });
  });

  test('a long collapse id is shortened to 64 bytes', async () => {
    expect((await buildRequest(ALERT_MESSAGE)).headers['apns-collapse-id']).toHaveLength(64);
  });

  test('an unregistered token is invalid', async () => {
    const { sender } = createSender([{ status: 410, response: { reason: 'Unregistered' } }]);
    expect(await sender.send(DEVICE, SILENT_MESSAGE)).toBe('invalid_token');
  });

  test('a rejected signing key does not invalidate the token', async () => {
    const { sender } = createSender([
      { status: 403, response: { reason: 'InvalidProviderToken' } },
    ]);
    await expect(sender.send(DEVICE, SILENT_MESSAGE)).rejects.toThrow('InvalidProviderToken');
  });
});
