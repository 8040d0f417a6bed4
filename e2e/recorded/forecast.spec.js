import { readFileSync } from 'node:fs';
import path from 'node:path';
import { RECORDED_ACCOUNTS } from '../../dev/testAccounts.js';
import { estimateTalent } from '../../functions/domain/forecast/index.js';
import { SKILLS } from '../../functions/domain/skills.js';
import { expect, test } from '../support/fixtures.js';
import { openPlayer } from '../support/squad.js';

/** The longest recorded history of a player who is in advanced training in the last recorded week. */
function readTraineeHistory() {
  const file = path.join(process.env.RECORDED_DATA_DIRECTORY, 'real-data', 'weekly-histories.json');
  const histories = JSON.parse(readFileSync(file, 'utf8')).map(({ weeks }) => weeks);
  const lastWeek = Math.max(...histories.map((rows) => rows.at(-1).week));
  return histories
    .filter((rows) => rows.at(-1).week === lastWeek && rows.at(-1).trainingKind === 'advanced')
    .sort((left, right) => right.length - left.length)[0];
}

test('a recorded player goes from sign-in to a forecast from his own pops', async ({
  page,
  app,
  game,
  t,
}) => {
  const history = readTraineeHistory();
  const { skills, trainedSkill } = history.at(-1);
  const { players } = await game.getClub(RECORDED_ACCOUNTS.histories.teamId);
  const player = players.find((candidate) =>
    SKILLS.every((skill) => candidate.skills[skill] === skills[skill]),
  );

  await app.signIn(RECORDED_ACCOUNTS.histories);
  await openPlayer(page, player.name);

  const nextPop = page.getByTestId('next-pop');
  const level = skills[trainedSkill];
  await expect(nextPop).toContainText(
    `${t(`skills.names.${trainedSkill}`)} ${level} → ${level + 1}`,
  );
  await expect(nextPop).toContainText(`From ${estimateTalent(history).sampleSize} of his own pops`);
  await expect(nextPop).toContainText(/Likely in \d+\sweeks?|Due now/);
});
