import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RuledList } from '@/components/ui/RuledList';
import { MAX_CYCLE_LENGTH } from '@/domain/cycles';
import type { IsoDate } from '@/domain/dates';
import { useLoadedRange } from '@/hooks/use-loaded-range';
import { useAppSelector } from '@/hooks/use-store';
import { selectCycleHistory } from '@/store/insights-selectors';
import { selectCurrentDate } from '@/store/selectors';

import { describeUsualLength } from './cycle-text';
import { CycleRow } from './CycleRow';
import { CycleSheet } from './CycleSheet';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 12;

export function CycleHistoryCard(): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [openStartDate, setOpenStartDate] = useState<IsoDate | null>(null);
  const currentDate = useAppSelector(selectCurrentDate);
  const { entries, olderCount, estimate } = useAppSelector((state) =>
    selectCycleHistory(state, rowCount),
  );
  // Logged flow can extend a period, so the rows need their months.
  useLoadedRange({ startDate: entries.at(-1)?.startDate ?? currentDate, endDate: currentDate });

  const openEntry = entries.find((entry) => entry.startDate === openStartDate);
  const maxLengthDays = Math.max(
    estimate.lengthDays,
    ...entries.map((entry) => entry.lengthDays).filter((length) => length <= MAX_CYCLE_LENGTH),
  );

  return (
    <Card title="Cycle history" subtitle={describeUsualLength(estimate)} isList>
      <RuledList>
        {entries.map((entry) => (
          <CycleRow
            key={entry.startDate}
            entry={entry}
            maxLengthDays={maxLengthDays}
            onPress={() => setOpenStartDate(entry.startDate)}
          />
        ))}
        {olderCount > 0 && (
          <ListRow
            label="Show earlier cycles"
            color="accent"
            icon="chevron-down"
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </RuledList>
      {openEntry && <CycleSheet entry={openEntry} onClose={() => setOpenStartDate(null)} />}
    </Card>
  );
}
