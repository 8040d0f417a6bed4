/** Signs in to the fake game at `apiUrl` and returns functions that send requests with the session. */
export async function createTestSession(apiUrl, { username, password }) {
  const loginResponse = await fetch(`${apiUrl}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ login: username, password, remember: true }),
  });
  const cookie = loginResponse.headers
    .getSetCookie()
    .map((header) => header.split(';')[0])
    .join('; ');
  const sendRequest = (path, options) =>
    fetch(`${apiUrl}${path}`, { headers: { cookie }, ...options });

  return {
    loginResponse,
    sendRequest,
    getJson: async (path) => (await sendRequest(path)).json(),
    getStatus: async (path) => (await sendRequest(path)).status,
  };
}
