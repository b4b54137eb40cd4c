import type { WatchLink } from './watch-link';

/** Metro resolves this module to its `.ios.ts` or `.android.ts` implementation. */
export declare const nativeWatchLink: WatchLink;
