import type { Authentication } from '@/services/authentication';

export interface FakeAuthentication extends Authentication {
  isPasscodeSet: boolean;
  /** How many of the next prompts fail. */
  failureCount: number;
  isAppSwitcherHidden: boolean;
}

export function createFakeAuthentication(): FakeAuthentication {
  const authentication: FakeAuthentication = {
    isPasscodeSet: true,
    failureCount: 0,
    isAppSwitcherHidden: false,
    hasPasscode: async () => authentication.isPasscodeSet,
    async authenticateUser() {
      if (authentication.failureCount === 0) return true;
      authentication.failureCount -= 1;
      return false;
    },
    async setAppSwitcherHidden(isHidden) {
      authentication.isAppSwitcherHidden = isHidden;
    },
  };
  return authentication;
}
