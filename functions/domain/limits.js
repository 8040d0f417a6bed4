/** Limits on user input. firestore.rules repeats them, and the rules tests check that both agree. */
export const LIMITS = {
  usernameLength: 100,
  passwordLength: 200,
  taskTitleLength: 80,
  formationNameLength: 40,
  filterNameLength: 40,
  noteLength: 500,
  plannerBlockCount: 6,
  followCount: 100,
};

export const LANGUAGES = ['en', 'pl', 'es', 'it', 'ro', 'pt', 'tr', 'de', 'fr'];
