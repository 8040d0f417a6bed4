import { DAY_MS, HOUR_MS } from '../calendar.js';

const DEADLINE_ALERT_MS = HOUR_MS;
/** An older sale is no news: it surfaces when a player is checked again after a long pause. */
const MAX_SALE_AGE_MS = DAY_MS;

function isPriceAlertDue({ alertPriceUnder }, { price }) {
  return alertPriceUnder !== null && price !== null && price <= alertPriceUnder;
}

function isDeadlineAlertDue({ alertDeadline }, { deadline }, now) {
  return alertDeadline && deadline - now < DEADLINE_ALERT_MS;
}

function isSoldAlertDue({ alertSold, createdAt }, sale, now) {
  return alertSold && createdAt <= sale.seenSoldAt && now - sale.deadline < MAX_SALE_AGE_MS;
}

/**
 * The alerts whose condition holds for `follow`, as `{id, type, price, deadline}`. The `id` is the
 * same on every check of one listing, which is what makes an alert fire once.
 */
export function getDueAlerts(follow, { listing, sale }, now) {
  const isOpen = listing !== null && listing.deadline > now;
  const listingsByType = {
    price: isOpen && isPriceAlertDue(follow, listing) && listing,
    deadline: isOpen && isDeadlineAlertDue(follow, listing, now) && listing,
    sold: sale !== null && isSoldAlertDue(follow, sale, now) && sale,
  };
  return Object.entries(listingsByType)
    .filter(([, dueListing]) => dueListing)
    .map(([type, { id, price, deadline }]) => ({
      id: `${follow.playerId}-${id}-${type}`,
      type,
      price,
      deadline,
    }));
}
