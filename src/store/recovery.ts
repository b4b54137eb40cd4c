import { nanoid } from '@reduxjs/toolkit';

import { readSnapshot } from '@/db/read-records';
import type { RepositorySession } from '@/db/repository';
import { CYCLES_KEY, DEVICE_KEY, PROFILE_KEY } from '@/db/storage';
import { toTimestamp, type IsoTimestamp } from '@/domain/dates';
import { createProfile } from '@/domain/defaults';

import { launchApp } from './lifecycle';
import type { AppThunk } from './types';

/** Keeps the exported starts in the health store, where an empty history would delete them. */
async function clearExportedStarts(session: RepositorySession): Promise<void> {
  const device = await session.readDocument('device');
  if (device) await session.writeDocument('device', { ...device, exportedPeriodStarts: [] });
}

async function resetInvalidKey(
  session: RepositorySession,
  key: string,
  now: IsoTimestamp,
): Promise<void> {
  if (!(await session.quarantineInvalidValue(key, now))) return;
  if (key === CYCLES_KEY) await clearExportedStarts(session);
  // The profile is overwritten, because a launch without one would start onboarding.
  if (key === PROFILE_KEY) await session.writeDocument('profile', createProfile(nanoid(), now));
  else await session.removeKey(key);
}

/**
 * Moves each invalid value to a quarantine key, so that its own key can be written again. A valid
 * value whose read failed stays.
 */
export function quarantineUnreadableKeys(): AppThunk {
  return async (dispatch, _getState, { repository, clock }) => {
    const now = toTimestamp(clock.getTimeMs());
    try {
      await repository.runSession(async (session) => {
        const { unreadableKeys } = await readSnapshot(session);
        // The device settings come first, because resetting the history updates them.
        for (const key of new Set([DEVICE_KEY, ...unreadableKeys])) {
          await resetInvalidKey(session, key, now);
        }
      });
    } finally {
      await dispatch(launchApp());
    }
  };
}
