/** Whether `user` has premium at `now` (epoch milliseconds). The app and the backend both ask here. */
export function isPremiumActive(user, now) {
  return user?.isPremium === true && user.premiumExpiresAt > now;
}

export const FREE_HISTORY_WEEK_COUNT = 8;

/** The rows of `history` that the user's plan shows: all, or the 8 weeks up to `lastWeek`. */
export function getVisibleHistory(history, { isPremium, lastWeek }) {
  return isPremium
    ? history
    : history.filter((row) => row.week > lastWeek - FREE_HISTORY_WEEK_COUNT);
}
