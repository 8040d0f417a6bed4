/** Full names of the scripted people of every established club, by the state that each shows. */
export const SCENARIO_PLAYERS = {
  /** Advanced passing at level 10, forecast at 4.0 weeks per pop over 12 weeks. */
  steadyPasser: 'Tomasz Wilk',
  /** Passing went from 7 to 8 in the latest training. */
  passingPop: 'Mateo Ortega',
  /** Pace dropped in the latest training. */
  paceDrop: 'Henrik Lindqvist',
  /** Advanced training in defending, which is at 18. */
  skillAtMaximum: 'Marek Novak',
  /** Holds an advanced slot and misses the coming training. */
  injured: 'Luca Moretti',
  /** Four days of injury, which still trains. */
  lightKnock: 'Jonas Weber',
  /** The only player in the GK role, which trains technique. */
  irrelevantSkill: 'Sander Visser',
  redCard: 'Emre Yıldız',
  threeYellowCards: 'Diego Salazar',
  /** Holds an advanced slot and has played 25 minutes. */
  shortOfMinutes: 'Samuel Okafor',
  /** Has no role and no minutes. */
  notTrained: 'Paolo Ricci',
  /** Three weeks at the club and no pop. */
  recentSigning: 'Hugo Lefèvre',
  /** Came from the academy six weeks ago. */
  promotedJunior: 'Cian Doherty',
  /** Young and talented, with only formation training. */
  overlookedTalent: 'Rafael Duarte',
  /** Left five weeks ago. */
  sold: 'Gareth Pryce',
};

export const SCENARIO_JUNIORS = {
  /** Becomes a senior at the next training. */
  graduating: 'Oisín Brennan',
  /** Twenty weeks of fast progress. */
  talented: 'Milan Horvat',
  /** One observed week. */
  newArrival: 'Noah Keane',
};

export const ESTABLISHED_CLUB_NAME = 'Riverside Athletic';
export const NEWCOMER_CLUB_NAME = 'Harbour Rovers';
