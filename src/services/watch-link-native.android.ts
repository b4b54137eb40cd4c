import type { WatchLink } from './watch-link';

/** Android has no companion app: a watch contributes through Health Connect. */
export const nativeWatchLink: WatchLink = {
  getStatus: () => Promise.resolve('unsupported'),
  readInbox: () => Promise.resolve([]),
  acknowledgeEntry: () => Promise.resolve(),
  subscribe: () => () => {},
  sendSummary: () => Promise.resolve(),
  clearData: () => Promise.resolve(),
};
