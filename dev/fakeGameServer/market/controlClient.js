import { sendControlRequest } from '../controlRequest.js';

/** Controls the market of the fake game at `url`. All clubs share it. Amounts are in the base currency. */
export function createMarketControl(url) {
  const send = (method, path, body) => sendControlRequest(url, method, `/market${path}`, body);
  const changeListing = (playerId, action, body) =>
    send('POST', `/listings/${playerId}/${action}`, body);

  return {
    /**
     * Lists a new player and returns `{playerId, playerName}`. Optional fields: `askingPrice`,
     * `currentBid`, `deadline`, `firstName`, `surname`, `age` and `skills`.
     */
    addListing: (fields = {}) => send('POST', '/listings', fields),
    setBid: (playerId, currentBid) => changeListing(playerId, 'update', { currentBid }),
    /** `deadline` is in epoch milliseconds. */
    moveDeadline: (playerId, deadline) => changeListing(playerId, 'update', { deadline }),
    /** Sells at `price`, by default the current bid or the asking price. */
    sell: (playerId, price) => changeListing(playerId, 'sell', { price }),
    withdraw: (playerId) => changeListing(playerId, 'withdraw'),
    /** Opens a new auction with the optional `askingPrice`, `currentBid` and `deadline` of `terms`. */
    relist: (playerId, terms = {}) => changeListing(playerId, 'relist', terms),
    /** Makes `GET /player/{id}` fail ('error'), omit `transfer` ('noTransferKey') or recover (null). */
    setPlayerResponse: (playerId, responseFault) =>
      changeListing(playerId, 'update', { responseFault }),
    /** Sets the number of generated listings. Added listings are not counted. */
    resize: (listingCount) => send('PATCH', '', { listingCount }),
    /** Sets the country whose currency a request without a session sees. */
    setAnonymousCountry: (anonymousCountryCode) => send('PATCH', '', { anonymousCountryCode }),
    setTrainerMarketAvailable: (isTrainerMarketAvailable) =>
      send('PATCH', '', { isTrainerMarketAvailable }),
    getPlayerIds: () => send('GET', '/player-ids'),
    /** Returns `{playerPages, trainerPages, players, transferHistories}`. */
    getRequestCounts: () => send('GET', '/request-counts'),
    getPastSales: () => send('GET', '/past-sales'),
  };
}
