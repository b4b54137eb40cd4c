import { isRecordKey, PROFILE_KEY, type KeyValueStorage } from './storage';

/** Makes the operations that span many keys recoverable: one key records what is left to do. */
const JOURNAL_KEY = 'journal';
const STAGED_PREFIX = 'staged/';

type JournalEntry = 'discardStaged' | 'applyStaged' | 'moveStaged' | 'deleteAll';

export type ProgressListener = (fraction: number) => void;

function writeJournal(storage: KeyValueStorage, entry: JournalEntry): Promise<void> {
  return storage.setItem(JOURNAL_KEY, entry);
}

async function listStagedKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(STAGED_PREFIX));
}

async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

async function removeReplacedKeys(storage: KeyValueStorage): Promise<void> {
  await removeKeys(storage, (await storage.getAllKeys()).filter(isRecordKey));
  await writeJournal(storage, 'moveStaged');
}

/** Each staged key is removed once it is copied, so the move needs free space for one value only. */
async function moveStagedValues(storage: KeyValueStorage): Promise<void> {
  for (const stagedKey of await listStagedKeys(storage)) {
    const value = await storage.getItem(stagedKey);
    if (value !== null) await storage.setItem(stagedKey.slice(STAGED_PREFIX.length), value);
    await storage.removeItem(stagedKey);
  }
}

async function removeEveryKey(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key !== JOURNAL_KEY && key !== PROFILE_KEY,
  );
  await removeKeys(storage, keys);
  // The profile goes last: without it the app shows onboarding, which implies that nothing is left.
  await storage.removeItem(PROFILE_KEY);
}

/** Completes the journalled operation, if any. Every step can be repeated after an interruption. */
export async function replayJournal(storage: KeyValueStorage): Promise<void> {
  const entry = await storage.getItem(JOURNAL_KEY);
  if (entry === null) return;
  if (entry === 'deleteAll') await removeEveryKey(storage);
  if (entry === 'applyStaged') await removeReplacedKeys(storage);
  if (entry === 'applyStaged' || entry === 'moveStaged') await moveStagedValues(storage);
  if (entry === 'discardStaged') await removeKeys(storage, await listStagedKeys(storage));
  await storage.removeItem(JOURNAL_KEY);
}

/** Stages every record key's new value and commits. `replayJournal` then applies them. */
export async function commitReplacement(
  storage: KeyValueStorage,
  entries: [key: string, encode: () => string][],
  onProgress?: ProgressListener,
): Promise<void> {
  await writeJournal(storage, 'discardStaged');
  for (const [index, [key, encode]] of entries.entries()) {
    await storage.setItem(STAGED_PREFIX + key, encode());
    onProgress?.((index + 1) / entries.length);
  }
  await writeJournal(storage, 'applyStaged');
}

/** Commits the deletion of every key. `replayJournal` then removes them. */
export async function commitDeletion(storage: KeyValueStorage): Promise<void> {
  try {
    await writeJournal(storage, 'deleteAll');
  } catch {
    // Full storage rejects the journal entry, and deleting must work then too.
    await removeEveryKey(storage);
    await storage.removeItem(JOURNAL_KEY);
  }
}
