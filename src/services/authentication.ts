/** The device's own lock, behind the app lock. */
export interface Authentication {
  hasPasscode(): Promise<boolean>;
  /** Prompts for biometrics or the passcode. Resolves to false when it fails or is cancelled. */
  authenticateUser(): Promise<boolean>;
  setAppSwitcherHidden(isHidden: boolean): Promise<void>;
}
