/** Opens the detail screen of `listing`, which shows it without waiting for the network. */
export function openListing(navigation, listing) {
  if (listing.trainer)
    navigation.navigate('TrainerDetail', { trainerId: listing.trainer.id, listing });
  else navigation.navigate('ListedPlayer', { playerId: listing.player.id, listing });
}
