const WRITE_METHODS = ['commit', 'batchWrite'];

/**
 * Counts the document reads and writes of a Firestore client as they are billed. The SDK has no
 * metrics hook, so this wraps the two methods through which it sends every RPC.
 */
export function trackFirestoreUsage(firestore) {
  const usage = { readCount: 0, writeCount: 0 };
  const sendRequest = firestore.request.bind(firestore);
  const openStream = firestore.requestStream.bind(firestore);

  firestore.request = async (methodName, request, ...options) => {
    const response = await sendRequest(methodName, request, ...options);
    if (WRITE_METHODS.includes(methodName)) usage.writeCount += request.writes?.length ?? 0;
    return response;
  };

  firestore.requestStream = async (...parameters) => {
    const stream = await openStream(...parameters);
    // A query without results is billed as one read.
    usage.readCount += 1;
    let documentCount = 0;
    return stream.on('data', ({ document, found, missing }) => {
      if (!document && !found && !missing) return;
      documentCount += 1;
      if (documentCount > 1) usage.readCount += 1;
    });
  };

  return usage;
}
