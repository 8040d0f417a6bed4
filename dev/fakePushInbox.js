import { PORTS, PROJECT_ID } from './addresses.js';

/** While this storage key is set, the development app drops silent pushes, as real phones often do. */
export const DROP_SILENT_PUSHES_KEY = 'dev.dropSilentPushes';

/** The storage key of the stand-in's permission status. */
export const PERMISSION_KEY = 'dev.notificationPermission';

/** The emulator lets this token bypass the security rules. */
const OWNER_HEADERS = { Authorization: 'Bearer owner' };

/** The Firestore collection in which the fake push sender leaves the messages for `token`. */
export function getInboxPath(token) {
  return `fakePushInboxes/${token}/messages`;
}

/** Removes and returns the messages for `token`, through the REST API of the Firestore emulator on `host`. */
export async function takeInboxMessages({ host, token }) {
  const apiUrl = `http://${host}:${PORTS.firestore}/v1`;
  const inboxUrl = `${apiUrl}/projects/${PROJECT_ID}/databases/(default)/documents/${getInboxPath(token)}`;
  const { documents = [] } = await (await fetch(inboxUrl, { headers: OWNER_HEADERS })).json();
  await Promise.all(
    documents.map(({ name }) =>
      fetch(`${apiUrl}/${name}`, { method: 'DELETE', headers: OWNER_HEADERS }),
    ),
  );
  return documents.map(({ fields }) => JSON.parse(fields.json.stringValue));
}
