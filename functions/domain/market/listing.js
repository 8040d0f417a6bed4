/** The price for filters and alerts: the current bid if there is one, else the asking price. */
export function getListingPrice(listing) {
  return listing.currentBid ?? listing.askingPrice;
}

/** The player or the trainer that `listing` offers. */
export function getListedPerson(listing) {
  return listing.player ?? listing.trainer;
}
