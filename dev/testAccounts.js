const PASSWORD = 'squadcurve-dev';

/** Logins of the fake game. The seed grants premium on the server to those with `isPremium`. */
export const TEST_ACCOUNTS = [
  {
    username: 'demo-free',
    password: PASSWORD,
    teamId: 1_000_001,
    template: 'established',
    isPremium: false,
    description: 'free manager, three seasons of history',
  },
  {
    username: 'demo-premium',
    password: PASSWORD,
    teamId: 1_000_002,
    template: 'established',
    isPremium: true,
    description: 'premium manager, three seasons of history',
  },
  {
    username: 'demo-newcomer',
    password: PASSWORD,
    teamId: 1_000_003,
    template: 'newcomer',
    isPremium: false,
    description: 'no Plus, juniors, trainers or history',
  },
];

/** Logins that exist only when the fake game is given a directory of recorded data. */
export const RECORDED_ACCOUNTS = {
  samples: {
    username: 'recorded-samples',
    password: PASSWORD,
    isPremium: true,
    description: 'replays recorded API responses',
  },
  histories: {
    username: 'recorded-histories',
    password: PASSWORD,
    teamId: 1_000_004,
    isPremium: true,
    description: 'replays the weekly histories of a real club',
  },
};
