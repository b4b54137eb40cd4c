import type { BackgroundRefresh } from './background-refresh';

/** Metro resolves this module to the `.ios.ts` or `.android.ts` adapter. */
export const nativeBackgroundRefresh: BackgroundRefresh;

/**
 * Routes every background trigger to `handler`. Call it once at module scope of the entry file,
 * because a background launch may mount no component. `handler` can also run in the foreground and
 * while health sync is off, so it must check that setting.
 */
export function defineBackgroundRefresh(handler: () => Promise<void>): void;
