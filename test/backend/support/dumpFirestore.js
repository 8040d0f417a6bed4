/** Returns the data of every document under `parent`, a Firestore client or a document, by path. */
export async function dumpFirestore(parent) {
  const documentsByPath = {};
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      const snapshot = await ref.get();
      if (snapshot.exists) documentsByPath[ref.path] = snapshot.data();
      Object.assign(documentsByPath, await dumpFirestore(ref));
    }
  }
  return documentsByPath;
}
