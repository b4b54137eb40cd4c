import type { HealthStore } from './health-store';

/** Metro resolves this module to the `.ios.ts` or `.android.ts` adapter. */
export const nativeHealthStore: HealthStore;
