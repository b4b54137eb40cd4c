import type { ReactElement } from 'react';

import { formatCount } from '@/components/format-values';
import { HEALTH_STORE_LABELS } from '@/components/labels';
import { ListRow } from '@/components/ui/ListRow';
import { RowMessage } from '@/components/ui/RowMessage';
import { toLocalDate, toLocalTime } from '@/domain/dates';
import { READING_KINDS, type ReadingKind } from '@/domain/health-readings';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { SYNC_DAYS, syncHealth } from '@/store/health-sync';
import type { SyncResult } from '@/store/runtime-slice';
import { selectCurrentDate, selectDeviceSettings } from '@/store/selectors';

const KIND_LABELS: Record<ReadingKind, string> = {
  hrv: 'HRV',
  temperature: 'temperature',
  sleep: 'sleep',
};

function describeFailure({ failedKinds, isSaved }: SyncResult, storeName: string): string | null {
  if (!isSaved) return "We couldn't save the readings. Check that your phone's storage isn't full.";
  if (failedKinds.length === 0) return null;
  if (failedKinds.length === READING_KINDS.length) {
    return `${storeName} didn't answer. Nothing was removed, so try again.`;
  }
  return `We couldn't read ${failedKinds.map((kind) => KIND_LABELS[kind]).join(' or ')}.`;
}

function describeReadings({ dayCount, failedKinds, isSaved }: SyncResult): string | null {
  if (!isSaved || failedKinds.length === READING_KINDS.length) return null;
  return dayCount > 0
    ? `Found readings for ${formatCount(dayCount, 'day')}.`
    : `No readings in the last ${SYNC_DAYS} days.`;
}

export function SyncNowRow(): ReactElement {
  const { clock, healthStore } = useServices();
  const { formatDate, formatTime } = useDateFormatter();
  const currentDate = useAppSelector(selectCurrentDate);
  const { lastSyncAt } = useAppSelector(selectDeviceSettings);
  const syncResult = useAppSelector((state) => state.runtime.syncResult);
  const { runThunk, isPending } = useThunkRunner();

  function describeLastSync(): string {
    if (!lastSyncAt) return 'Not synced yet.';
    const date = toLocalDate(Date.parse(lastSyncAt), clock.getTimeZone());
    const time = toLocalTime(Date.parse(lastSyncAt), clock.getTimeZone());
    return `Last synced ${date === currentDate ? 'today' : formatDate(date, 'dayMonth')} at ${formatTime(time)}.`;
  }

  const detail = [syncResult && describeReadings(syncResult), describeLastSync()]
    .filter(Boolean)
    .join(' ');
  const failure = syncResult && describeFailure(syncResult, HEALTH_STORE_LABELS[healthStore.name]);
  return (
    <>
      <ListRow
        label="Sync now"
        detail={detail}
        icon="sync"
        isBusy={isPending}
        onPress={() => runThunk(syncHealth())}
      />
      {failure && !isPending && <RowMessage tone="error" text={failure} />}
    </>
  );
}
