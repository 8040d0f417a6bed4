export { auditTraining } from './audit.js';
export { getJuniorChange, getSkillChanges } from './changes.js';
export { getEfficiencyTrend } from './efficiencyTrend.js';
export { SUGGESTION_WEEKS, suggestTrainingChanges } from './suggestions.js';
export { getTrainingWarnings } from './warnings.js';
export { buildWeeklyReport, getReportWeeks } from './weeklyReport.js';
