import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { CALIBRATION_DAYS } from '@/domain/calibration';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { recalibrateTemperature } from '@/store/health-settings';

export function RecalibrateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { runThunk, isPending, error } = useThunkRunner();

  return (
    <ConfirmSheet
      title="Recalibrate temperature?"
      message={`Your next ${CALIBRATION_DAYS} nights with a reading become your new baseline, and temperature is hidden until then. This helps after you change watch or wrist.`}
      confirmLabel="Recalibrate"
      isBusy={isPending}
      onConfirm={() => runThunk(recalibrateTemperature(), onClose)}
      onCancel={onClose}
    >
      <SaveErrorNotice error={error} />
    </ConfirmSheet>
  );
}
