import type { ReactElement } from 'react';

import { DeleteAllRow } from '@/components/data/DeleteAllRow';
import { ExportRow } from '@/components/data/ExportRow';
import { ImportRow } from '@/components/data/ImportRow';
import { ListCard } from '@/components/ui/ListCard';
import { toLocalDate } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { exportBackup, exportCsv } from '@/store/export-data';
import { selectDeviceSettings } from '@/store/selectors';

export function DataSettingsCard(): ReactElement {
  const { clock } = useServices();
  const { formatDate } = useDateFormatter();
  const lastBackupAt = useAppSelector((state) => selectDeviceSettings(state).lastBackupAt);
  const lastBackupText = lastBackupAt
    ? `Last backup ${formatDate(toLocalDate(Date.parse(lastBackupAt), clock.getTimeZone()), 'dayMonthYear')}.`
    : 'No backup yet.';

  return (
    <ListCard
      title="Your data"
      subtitle="It is only on this phone, so a backup is the way to keep it if the phone is lost."
    >
      <ExportRow
        label="Back up"
        detail={`${lastBackupText} The file is not encrypted, so it is yours to keep safe.`}
        createThunk={exportBackup}
      />
      <ImportRow label="Import data" detail="Restore a backup, or bring in Clue, Flo or drip." />
      <ExportRow
        label="Export CSV"
        detail="One row a day, for a spreadsheet."
        createThunk={exportCsv}
      />
      <DeleteAllRow />
    </ListCard>
  );
}
