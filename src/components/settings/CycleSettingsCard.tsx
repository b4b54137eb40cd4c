import { useState, type ReactElement } from 'react';

import { PauseSheet } from '@/components/cycle/PauseSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { setPaused } from '@/store/cycle-history';
import { selectProfile } from '@/store/selectors';
import { selectIsPaused } from '@/store/today-selectors';

import { CycleDefaultsSheet } from './CycleDefaultsSheet';

export function CycleSettingsCard(): ReactElement {
  const { typicalCycleLen, typicalPeriodLen, irregular } = useAppSelector(selectProfile);
  const isPaused = useAppSelector(selectIsPaused);
  const { runThunk, error } = useThunkRunner();
  const [openSheet, setOpenSheet] = useState<'defaults' | 'pause' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListCard title="Your cycle">
        <ListRow
          label="Cycle defaults"
          detail={`${typicalCycleLen}-day cycle, ${typicalPeriodLen}-day period${irregular ? ', irregular' : ''}`}
          onPress={() => setOpenSheet('defaults')}
        />
        <SwitchRow
          label="Pause predictions"
          detail="For pregnancy, breastfeeding or hormonal contraception"
          value={isPaused}
          onChange={(shouldPause) =>
            shouldPause ? setOpenSheet('pause') : runThunk(setPaused(false))
          }
        />
      </ListCard>
      <SaveErrorNotice error={error} />
      {openSheet === 'defaults' && (
        <CycleDefaultsSheet
          storedValues={{ typicalCycleLen, typicalPeriodLen, irregular }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'pause' && <PauseSheet onClose={closeSheet} />}
    </>
  );
}
