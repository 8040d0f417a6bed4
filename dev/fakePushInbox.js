/** The Firestore collection in which the fake push sender leaves the messages for `token`. */
export function getInboxPath(token) {
  return `fakePushInboxes/${token}/messages`;
}
