import { requireNativeModule, type NativeModule } from 'expo';

import type { WatchInboxEntry, WatchLink, WatchStatus } from './watch-link';

/** Implemented by `modules/watch-link/ios/WatchLinkModule.swift`. */
declare class WatchLinkModule extends NativeModule<{ onChange: () => void }> {
  getStatus(): Promise<WatchStatus>;
  readInbox(): Promise<WatchInboxEntry[]>;
  acknowledgeEntry(id: string): Promise<void>;
  sendSummary(json: string): Promise<void>;
  clearData(): Promise<void>;
}

const nativeModule = requireNativeModule<WatchLinkModule>('WatchLink');

export const nativeWatchLink: WatchLink = {
  getStatus: () => nativeModule.getStatus(),
  readInbox: () => nativeModule.readInbox(),
  acknowledgeEntry: (id) => nativeModule.acknowledgeEntry(id),
  subscribe(listener) {
    const subscription = nativeModule.addListener('onChange', listener);
    return () => subscription.remove();
  },
  // WatchConnectivity accepts only property list values, which exclude null.
  sendSummary: (summary) => nativeModule.sendSummary(JSON.stringify(summary)),
  clearData: () => nativeModule.clearData(),
};
