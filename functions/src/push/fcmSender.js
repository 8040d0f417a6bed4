const INVALID_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

function isInvalidTokenError({ code, message }) {
  // FCM reports a malformed token and a malformed message with the same code.
  return (
    INVALID_TOKEN_CODES.includes(code) ||
    (code === 'messaging/invalid-argument' && /registration token/i.test(message))
  );
}

function buildFcmMessage(token, { alert, data, collapseId }) {
  // expo-notifications reads custom data from the `body` key.
  const message = { token, data: { body: JSON.stringify(data) } };
  if (!alert) return { ...message, android: { priority: 'high', collapseKey: collapseId } };
  return {
    ...message,
    notification: { title: alert.title, body: alert.body },
    android: { priority: 'high', notification: { channelId: alert.kind, tag: collapseId } },
  };
}

/** Sends to Android devices through `messaging`, the Admin SDK's FCM client. */
export function createFcmSender(messaging) {
  return {
    async send({ token }, message) {
      try {
        await messaging.send(buildFcmMessage(token, message));
        return 'sent';
      } catch (error) {
        if (isInvalidTokenError(error)) return 'invalid_token';
        throw error;
      }
    },
  };
}
