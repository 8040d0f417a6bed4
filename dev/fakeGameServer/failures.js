import cloneDeepWith from 'lodash/cloneDeepWith.js';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';

const CHALLENGE_PAGE = '<!DOCTYPE html><html><head><title>Just a moment...</title></head></html>';
const UNKNOWN_CODE = { code: 99, name: 'experimental' };
const ENUM_KEYS = ['type', 'kind', 'formation', 'assignment'];
const BANNED_LOGIN_ERROR = 4;

/** A handler that lets the route run and passes its successful JSON body through `transformBody`. */
function createBodyFailure(transformBody) {
  return ({ response, next }) => {
    const sendJson = response.json.bind(response);
    response.json = (body) => sendJson(response.statusCode === 200 ? transformBody(body) : body);
    next();
  };
}

function addUnknownFields(value) {
  if (Array.isArray(value)) return value.map(addUnknownFields);
  if (!isPlainObject(value)) return value;
  return { ...mapValues(value, addUnknownFields), addedLater: { isEnabled: true } };
}

function replaceEnumValues(body) {
  return cloneDeepWith(body, (value, key) =>
    ENUM_KEYS.includes(key) && value?.code !== undefined ? UNKNOWN_CODE : undefined,
  );
}

function corruptFirstPlayer(body) {
  if (!body.players?.length) return body;
  const [firstPlayer, ...otherPlayers] = body.players;
  return {
    ...body,
    players: [
      { id: firstPlayer.id, info: 'corrupt', player: 'corrupt', report: 'corrupt' },
      ...otherPlayers,
    ],
  };
}

function truncateJson({ response, next }) {
  response.json = (body) => {
    const text = JSON.stringify(body);
    return response.type('json').send(text.slice(0, text.length / 2));
  };
  next();
}

function expireSession({ request, next }) {
  request.club?.sessionIds.clear();
  request.club = null;
  next();
}

/** What each kind of injected failure does to a request. */
export const FAILURE_HANDLERS = {
  // The request stays open until the client aborts it or the server closes.
  timeout: () => {},
  rateLimit: ({ response }) => response.status(429).json({ error: 'Too Many Requests' }),
  serverError: ({ response }) => response.status(500).json({ error: 'Internal Server Error' }),
  challenge: ({ response }) =>
    response.status(403).set('cf-mitigated', 'challenge').type('html').send(CHALLENGE_PAGE),
  loginRefusal: ({ response, failure }) =>
    response.status(400).json({ error: failure.errorCode ?? BANNED_LOGIN_ERROR }),
  sessionExpiry: expireSession,
  truncatedJson: truncateJson,
  unknownField: createBodyFailure(addUnknownFields),
  unknownEnum: createBodyFailure(replaceEnumValues),
  malformedPlayer: createBodyFailure(corruptFirstPlayer),
  readOnlyMode: createBodyFailure((body) =>
    body.lock ? { ...body, lock: { ...body.lock, readOnlyMode: true } } : body,
  ),
};
