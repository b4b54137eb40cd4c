import type { WatchSummary } from '@/domain/watch-summary';
import type { WatchInboxEntry, WatchLink, WatchStatus } from '@/services/watch-link';

export interface FakeWatchLink extends WatchLink {
  status: WatchStatus;
  inbox: WatchInboxEntry[];
  /** What the watch shows. */
  summary: WatchSummary | null;
  /** Delivers a message as the watch would. A field that `message` omits is not answered. */
  deliverMessage(message: object): void;
}

export function createFakeWatchLink(): FakeWatchLink {
  const listeners = new Set<() => void>();
  let messageCount = 0;

  const link: FakeWatchLink = {
    status: 'ready',
    inbox: [],
    summary: null,
    deliverMessage(message) {
      const id = `message-${(messageCount += 1)}`;
      const json = JSON.stringify({
        id,
        energy: null,
        mood: null,
        sleepFelt: null,
        anomaly: null,
        ...message,
      });
      link.inbox = [...link.inbox, { id, json }];
      for (const listener of listeners) listener();
    },
    getStatus: async () => link.status,
    readInbox: async () => link.inbox,
    async acknowledgeEntry(id) {
      link.inbox = link.inbox.filter((entry) => entry.id !== id);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async sendSummary(summary) {
      link.summary = summary;
    },
    async clearData() {
      link.inbox = [];
      link.summary = null;
    },
  };
  return link;
}
