import type { WatchSummary } from '@/domain/watch-summary';

export type WatchStatus = 'unsupported' | 'not_paired' | 'app_not_installed' | 'ready';

/** A message in the phone's on-disk inbox. `json` has not been validated. */
export interface WatchInboxEntry {
  id: string;
  json: string;
}

export interface WatchLink {
  getStatus(): Promise<WatchStatus>;
  /** Every entry that has not been acknowledged. */
  readInbox(): Promise<WatchInboxEntry[]>;
  /** Removes the entry from the inbox. */
  acknowledgeEntry(id: string): Promise<void>;
  /** Calls `listener` when the inbox or the status changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  sendSummary(summary: WatchSummary): Promise<void>;
  /** Empties the inbox, and the watch's summary and outbox. Idempotent. */
  clearData(): Promise<void>;
}
