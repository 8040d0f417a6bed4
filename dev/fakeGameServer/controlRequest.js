/** Sends a request to `/control${path}` of the fake game at `url` and returns the JSON response. */
export async function sendControlRequest(url, method, path, body) {
  const response = await fetch(`${url}/control${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} /control${path} failed with status ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}
