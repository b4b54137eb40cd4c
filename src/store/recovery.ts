import { nanoid } from '@reduxjs/toolkit';

import { readSnapshot } from '@/db/read-records';
import { PROFILE_KEY } from '@/db/storage';
import { toTimestamp } from '@/domain/dates';
import { createProfile } from '@/domain/defaults';

import { launchApp } from './lifecycle';
import type { AppThunk } from './types';

/** Moves each unreadable value to a quarantine key, so that its own key can be written again. */
export function quarantineUnreadableKeys(): AppThunk {
  return async (dispatch, _getState, { repository, clock }) => {
    const now = toTimestamp(clock.getTimeMs());
    await repository.runSession(async (session) => {
      // The keys are checked again, because a read can also fail temporarily.
      for (const key of (await readSnapshot(session)).unreadableKeys) {
        await session.quarantineKey(key, now);
        if (key === PROFILE_KEY)
          await session.writeDocument('profile', createProfile(nanoid(), now));
      }
    });
    await dispatch(launchApp());
  };
}
