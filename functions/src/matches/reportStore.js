import keyBy from 'lodash/keyBy.js';
import { fetchMatchReport } from '../game/matchReport.js';
import { catchErrorCodes } from '../platform/index.js';

const UNAVAILABLE_REPORT_CODES = ['not_found', 'game_response_invalid'];

/**
 * Reads match reports through Firestore. A played match never changes and every manager may read
 * its report in the game, so one stored copy serves all users.
 */
export function createReportStore(firestore, game) {
  async function getReport(matchId) {
    const ref = firestore.collection('matchReports').doc(String(matchId));
    const snapshot = await ref.get();
    if (snapshot.exists) return snapshot.data();
    const report = await fetchMatchReport(game, matchId);
    await ref.set(report);
    return report;
  }

  /** Returns the reports by match id, without those that the game lacks or sends malformed. */
  async function getReportsById(matchIds) {
    const reports = await Promise.all(
      [...new Set(matchIds)].map((matchId) =>
        catchErrorCodes(getReport(matchId), UNAVAILABLE_REPORT_CODES),
      ),
    );
    return keyBy(reports.filter(Boolean), 'id');
  }

  return { getReport, getReportsById };
}
