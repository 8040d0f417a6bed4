/** Whether `user` has premium at `now` (epoch milliseconds). The app and the backend both ask here. */
export function isPremiumActive(user, now) {
  return user?.isPremium === true && user.premiumExpiresAt > now;
}
