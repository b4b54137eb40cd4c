import { nanoid } from '@reduxjs/toolkit';

import { addPeriodStart } from '@/domain/cycle-edits';
import { toTimestamp, type IsoDate } from '@/domain/dates';
import { createProfile, DEFAULT_DEVICE_SETTINGS, EMPTY_HISTORY } from '@/domain/defaults';
import type { CycleDefaults } from '@/domain/models';

import { requestHealthAccess } from './health-settings';
import { launchApp } from './lifecycle';
import { selectCurrentDate } from './selectors';
import type { AppThunk } from './types';

export interface OnboardingAnswers extends CycleDefaults {
  lastPeriodStart: IsoDate;
}

/** When health access is requested and not granted, nothing is saved and the user can skip. */
export function completeOnboarding(
  { lastPeriodStart, ...cycleDefaults }: OnboardingAnswers,
  isHealthSyncEnabled: boolean,
): AppThunk {
  return async (dispatch, getState, { repository, clock }) => {
    if (isHealthSyncEnabled && (await dispatch(requestHealthAccess())) !== 'granted') return;
    await repository.runSession(async (session) => {
      if (await session.readDocument('profile')) return;
      const stored = await session.readDocument('history');
      // A single stored start is the answer of an interrupted onboarding, which this one replaces.
      const history = stored && stored.cycles.length > 1 ? stored : EMPTY_HISTORY;
      const device = (await session.readDocument('device')) ?? DEFAULT_DEVICE_SETTINGS;
      const currentDate = selectCurrentDate(getState());

      await session.writeDocument('device', { ...device, isHealthSyncEnabled });
      await session.writeDocument('history', addPeriodStart(history, lastPeriodStart, currentDate));
      // The profile is written last, because its presence marks onboarding as complete.
      await session.writeDocument('profile', {
        ...createProfile(nanoid(), toTimestamp(clock.getTimeMs())),
        ...cycleDefaults,
        healthAuthorized: isHealthSyncEnabled,
      });
    });
    await dispatch(launchApp());
  };
}
