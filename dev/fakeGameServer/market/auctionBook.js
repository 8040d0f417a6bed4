import { AUCTION_MS, getOtherTeam } from './generator.js';

/**
 * The auctions of one market, by the id of the player or trainer. An auction is `{person, team,
 * askingPrice, currentBid, deadline, isOpen, transfers}`. At its deadline it is sold to the highest
 * bidder, if there is one, and a new auction keeps the generated ones at `initialCount`.
 */
export function createAuctionBook({ getNow, firstId, initialCount, createAuction }) {
  const auctions = new Map();
  let generatedCount = initialCount;

  function addAuction(isGenerated) {
    const id = firstId + auctions.size;
    const auction = { ...createAuction(id, getNow()), isGenerated, isOpen: true, transfers: [] };
    auctions.set(id, auction);
    return auction;
  }

  function sell(
    auction,
    { price = auction.currentBid ?? auction.askingPrice, soldAt = getNow() } = {},
  ) {
    auction.isOpen = false;
    auction.team = getOtherTeam(auction.team);
    auction.transfers.unshift({ price, soldAt });
  }

  function withdraw(auction) {
    auction.isOpen = false;
  }

  function relist(auction, terms) {
    Object.assign(
      auction,
      { isOpen: true, currentBid: null, deadline: getNow() + AUCTION_MS },
      terms,
    );
  }

  function closeIfExpired(auction) {
    if (!auction.isOpen || auction.deadline > getNow()) return;
    if (auction.currentBid === null) withdraw(auction);
    else sell(auction, { soldAt: auction.deadline });
  }

  function listOpen() {
    auctions.forEach(closeIfExpired);
    const generated = [...auctions.values()].filter(
      (auction) => auction.isOpen && auction.isGenerated,
    );
    generated.slice(generatedCount).forEach(withdraw);
    for (let count = generated.length; count < generatedCount; count += 1) addAuction(true);
    return [...auctions.values()].filter((auction) => auction.isOpen);
  }

  function find(id) {
    const auction = auctions.get(id);
    if (auction) closeIfExpired(auction);
    return auction;
  }

  function resize(count) {
    generatedCount = count;
  }

  return { add: () => addAuction(false), find, listOpen, resize, sell, withdraw, relist };
}
