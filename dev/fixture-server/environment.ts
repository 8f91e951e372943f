/** What every group of fixtures is created with. Creating the group again resets it. */
export interface FixtureEnvironment {
  /** Epoch milliseconds, which tests can set. Fixture times are relative to it. */
  getNow(): number;
  /** The value of `getNow()` when the fixtures were created. */
  startedAt: number;
  /** False under test, where nothing may move, appear or be uploaded by itself. */
  isAutonomous: boolean;
  /** Where this server is reachable from the app. */
  publicUrl: string;
  /** Where fixtures that act as the operator upload to. */
  apiUrl: string;
}

/** Equals OPERATOR_KEY in server/dev/settings.py. */
export const OPERATOR_KEY = 'development-operator-key-0123456789';
