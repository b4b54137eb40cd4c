import { useState, type ReactElement } from 'react';

import { HealthAccessNotice } from '@/components/health/HealthAccessNotice';
import { SyncNowRow } from '@/components/health/SyncNowRow';
import { HEALTH_STORE_LABELS } from '@/components/labels';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { CALIBRATION_DAYS } from '@/domain/calibration';
import type { HealthStoreName } from '@/domain/models';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { disableHealthSync, enableHealthSync } from '@/store/health-settings';
import { selectIsHealthSyncEnabled, selectProfile } from '@/store/selectors';
import { selectCalibrationDayCount } from '@/store/today-selectors';

import { HelpSheet } from './HelpSheet';
import { RecalibrateSheet } from './RecalibrateSheet';

const NO_DATA_STEPS: Record<HealthStoreName, string[]> = {
  healthkit: [
    "In the Health app, tap your picture, then Apps, then Tidemark, and turn on each type. Apple doesn't tell us which ones are off.",
    'Wear your watch overnight with sleep tracking on. Wrist temperature also needs Sleep Focus and a watch with the sensor.',
    'Open Health in the morning to check that the night arrived, then tap Sync now here.',
  ],
  health_connect: [
    'In Health Connect, open App permissions, then Tidemark, and allow each type.',
    "In your watch's own app, turn on sharing with Health Connect. Some watches share sleep, but not HRV or temperature.",
    'Wear your watch overnight, open its app in the morning so that it syncs, then tap Sync now here.',
  ],
};

export function HealthSettingsCard(): ReactElement {
  const { healthStore, logError } = useServices();
  const storeName = HEALTH_STORE_LABELS[healthStore.name];
  const isEnabled = useAppSelector(selectIsHealthSyncEnabled);
  const hasTemperature = useAppSelector(
    (state) => selectProfile(state).calibrationState !== 'not_started',
  );
  const calibrationDayCount = useAppSelector(selectCalibrationDayCount);
  const { runThunk, error } = useThunkRunner();
  const [openSheet, setOpenSheet] = useState<'recalibrate' | 'help' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListCard title="Health data">
        <SwitchRow
          label={`Sync with ${storeName}`}
          detail="Reads HRV, sleep and temperature. Saves your period starts."
          value={isEnabled}
          onChange={(shouldEnable) =>
            runThunk(shouldEnable ? enableHealthSync() : disableHealthSync())
          }
        />
        {isEnabled && <SyncNowRow />}
        {isEnabled && hasTemperature && (
          <ListRow
            label="Recalibrate temperature"
            detail={
              calibrationDayCount === null
                ? 'Calibrated'
                : `Day ${calibrationDayCount} of ${CALIBRATION_DAYS}`
            }
            onPress={() => setOpenSheet('recalibrate')}
          />
        )}
        {isEnabled && (
          <ListRow label="Connected but no data?" onPress={() => setOpenSheet('help')} />
        )}
        <ListRow
          label={`Permissions in ${storeName}`}
          icon="open-outline"
          onPress={() => void healthStore.openSettings().catch(logError)}
        />
      </ListCard>
      <HealthAccessNotice />
      <SaveErrorNotice error={error} />
      {openSheet === 'recalibrate' && <RecalibrateSheet onClose={closeSheet} />}
      {openSheet === 'help' && (
        <HelpSheet
          title="Connected but no data?"
          steps={NO_DATA_STEPS[healthStore.name]}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
