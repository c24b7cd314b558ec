export interface TestLogin {
  /** Fixed, so that a saved session stays valid when the emulators restart. */
  userId: string;
  email: string;
  password: string;
}

export const FREE_LOGIN: TestLogin = {
  userId: 'freeListener',
  email: 'free@duskdial.test',
  password: 'duskdial-free',
};

export const PREMIUM_LOGIN: TestLogin = {
  userId: 'premiumListener',
  email: 'premium@duskdial.test',
  password: 'duskdial-premium',
};
