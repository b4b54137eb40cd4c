import { useState, type ReactElement } from 'react';

import { CloseButton } from '@/components/ui/CloseButton';
import { InfoCard } from '@/components/ui/InfoCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PageHeading } from '@/components/ui/PageHeading';
import { RowMessage } from '@/components/ui/RowMessage';
import { StackPage } from '@/components/ui/StackPage';
import { CYCLES_KEY, parseMonthKey, PROFILE_KEY } from '@/db/storage';
import type { CollectionName } from '@/domain/models';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { exportBackup, exportCsv } from '@/store/export-data';
import { launchApp } from '@/store/lifecycle';
import { selectLaunchStatus, selectUnreadableKeys } from '@/store/selectors';

import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { QuarantineRow } from './QuarantineRow';

const COLLECTION_LABELS: Record<CollectionName, string> = {
  dayLogs: 'Day logs',
  samples: 'Watch readings',
  actionLogs: 'Actions',
  sessions: 'Breathing sessions',
};
const DOCUMENT_LABELS: Record<string, string> = {
  [PROFILE_KEY]: 'Your cycle defaults',
  [CYCLES_KEY]: 'Your period history',
};

export function UnreadableDataScreen(): ReactElement {
  const unreadableKeys = useAppSelector(selectUnreadableKeys);
  const canClose = useAppSelector(selectLaunchStatus) === 'ready';
  const { formatDate } = useDateFormatter();
  const { runThunk, isPending } = useThunkRunner();
  const [hasRetried, setHasRetried] = useState(false);

  function describeKey(key: string): string {
    const monthKey = parseMonthKey(key);
    if (!monthKey) return DOCUMENT_LABELS[key] ?? 'Settings for this phone';
    return `${COLLECTION_LABELS[monthKey.collection]} for ${formatDate(monthKey.month, 'monthYear')}`;
  }

  return (
    <StackPage>
      <PageHeading
        overline="Nothing has been deleted"
        title="Recover your data"
        accessory={canClose && <CloseButton />}
      />
      <InfoCard
        icon="alert-circle"
        color="danger"
        isTinted
        title="We can't read this part"
        details={unreadableKeys.map(describeKey)}
      />
      <ListCard title="Save what is readable">
        <ExportRow
          label="Back up"
          detail="A file that Tidemark can restore. It is not encrypted."
          createThunk={exportBackup}
        />
        <ExportRow
          label="Export CSV"
          detail="One row a day, for a spreadsheet."
          createThunk={exportCsv}
        />
      </ListCard>
      <ListCard title="Then choose how to go on">
        <>
          <ListRow
            label="Try reading it again"
            icon="refresh"
            isBusy={isPending}
            onPress={() => runThunk(launchApp(), () => setHasRetried(true))}
          />
          {hasRetried && !isPending && (
            <RowMessage
              tone="error"
              text="It still can't be read. Restore a backup, or carry on without it."
            />
          )}
        </>
        <ImportRow label="Restore a backup" detail="Replaces what is on this phone." />
        <QuarantineRow />
        <DeleteAllRow />
      </ListCard>
    </StackPage>
  );
}
