export { createGameClient, gameSessionSchema } from './client.js';
export { fetchCurrent, parseCurrent, verifyGameSession } from './current.js';
export { fetchJuniorLevels, fetchJuniors, parseJuniors } from './juniors.js';
export { fetchSquad, parseSquad } from './squad.js';
export { fetchTrainers } from './trainers.js';
export {
  fetchLatestTraining,
  fetchPlayerHistory,
  fetchTeamTraining,
  parseTeamTraining,
  parseTrainingReports,
} from './trainingReports.js';
export { fetchAssignments, fetchTrainingTypes, parseAssignments } from './trainingSetup.js';
export { parseMatchReport } from './matchReport.js';
export { fetchMatches } from './matches.js';
