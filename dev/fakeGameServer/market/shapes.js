import { DAY_MS } from '../../../functions/domain/calendar.js';
import { formatGameTime } from '../gameCalendar.js';
import { toMoney, toName, toPlayerInfo, toTeam, toTrainer, toZonedDateTime } from '../shapes.js';
import { getOtherTeam } from './generator.js';

const SECOND_MS = 1000;
const MIN_BID_STEP = 5000;
const MIN_BID_FACTOR = 1.02;

function toPrice({ askingPrice, currentBid }, viewerCountry) {
  const minBid =
    currentBid === null
      ? askingPrice
      : Math.max(currentBid + MIN_BID_STEP, currentBid * MIN_BID_FACTOR);
  return {
    listed: toMoney(askingPrice, viewerCountry),
    bid: toMoney(currentBid ?? 0, viewerCountry),
    minBid: toMoney(minBid, viewerCountry),
    suggestedBid: toMoney(minBid, viewerCountry),
  };
}

function getBuyer({ currentBid, team }) {
  return currentBid === null ? null : toTeam(getOtherTeam(team));
}

function toAuctionFields(auction, { viewerCountry, now }) {
  const remainingMs = auction.deadline - now;
  return {
    deadline: {
      date: toZonedDateTime(auction.deadline),
      secondsLeft: Math.floor(remainingMs / SECOND_MS),
      daysLeft: Math.floor(remainingMs / DAY_MS),
    },
    ended: false,
    price: toPrice(auction, viewerCountry),
    buyer: getBuyer(auction),
    observers: 0,
  };
}

function toPlayer({ person, team, isOpen }, viewerCountry) {
  return {
    id: person.id,
    info: toPlayerInfo(person, { team: toTeam(team), viewerCountry, areSkillsHidden: !isOpen }),
  };
}

/** An entry of `GET /transfer`. */
export function toPlayerEntry(auction, view) {
  return { player: toPlayer(auction, view.viewerCountry), ...toAuctionFields(auction, view) };
}

/** An entry of the trainer market. ASSUMED: no response of the game has been recorded. */
export function toTrainerEntry(auction, view) {
  const trainer = toTrainer(auction.person, {
    teamId: auction.team.teamId,
    viewerCountry: view.viewerCountry,
  });
  return { trainer, ...toAuctionFields(auction, view) };
}

/** The body of `GET /player/{id}`. */
export function toPlayerResponse(auction, viewerCountry) {
  const transfer = {
    deadline: toZonedDateTime(auction.deadline),
    price: toPrice(auction, viewerCountry),
    buyerId: getBuyer(auction)?.id ?? null,
  };
  return { ...toPlayer(auction, viewerCountry), transfer: auction.isOpen ? transfer : null };
}

/** The body of `GET /player/{id}/transfer`. */
export function toTransferHistory({ person, transfers }, viewerCountry) {
  return {
    transfers: transfers.map(({ price, soldAt }) => ({
      playerId: person.id,
      playerName: toName(person),
      date: {
        value: formatGameTime(soldAt, 'yyyy-MM-dd'),
        timestamp: Math.floor(soldAt / SECOND_MS),
      },
      price: toMoney(price, viewerCountry),
      age: person.age,
    })),
  };
}
