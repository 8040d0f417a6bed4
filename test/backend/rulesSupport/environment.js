import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, setDoc, setLogLevel } from 'firebase/firestore';

const RULES_URL = new URL('../../../firestore.rules', import.meta.url);

/** Loads firestore.rules into a Firestore project of its own. */
export async function createRulesEnvironment() {
  // The SDK logs every denied write, and most writes here are expected to be denied.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: await readFile(RULES_URL, 'utf8') },
  });

  function writeAsServer(path, data) {
    return environment.withSecurityRulesDisabled((server) =>
      setDoc(doc(server.firestore(), path), data),
    );
  }

  function deleteAsServer(path) {
    return environment.withSecurityRulesDisabled((server) =>
      deleteDoc(doc(server.firestore(), path)),
    );
  }

  /** Stores `user` under a new uid, and returns its path and a client signed in as that uid. */
  async function signInUser(user) {
    const uid = randomUUID();
    const path = `users/${uid}`;
    await writeAsServer(path, user);
    return { path, firestore: environment.authenticatedContext(uid).firestore() };
  }

  return {
    writeAsServer,
    deleteAsServer,
    signInUser,
    signedOutFirestore: environment.unauthenticatedContext().firestore(),
    close: () => environment.cleanup(),
  };
}
