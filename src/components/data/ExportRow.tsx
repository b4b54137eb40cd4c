import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowMessage } from '@/components/ui/RowMessage';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import type { ExportOutcome } from '@/store/export-data';
import type { AppThunk } from '@/store/types';

const WARNINGS = {
  partial: "The file leaves out the part of your data that can't be read.",
  tooLargeToRestore:
    'This backup is over 20 MB, which is more than Tidemark can restore. Keep it, and export a CSV as well.',
};

interface ExportRowProps {
  label: string;
  detail: string;
  createThunk: () => AppThunk<ExportOutcome>;
}

export function ExportRow({ createThunk, ...rowProps }: ExportRowProps): ReactElement {
  const { runThunk, isPending, error } = useThunkRunner();
  const [outcome, setOutcome] = useState<ExportOutcome>('complete');

  return (
    <>
      <ListRow
        {...rowProps}
        icon="share-outline"
        isBusy={isPending}
        onPress={() => runThunk(createThunk(), setOutcome)}
      />
      {error !== null && (
        <RowMessage
          tone="error"
          text="We couldn't make the file. Check that your phone's storage isn't full, then try again."
        />
      )}
      {outcome !== 'complete' && <RowMessage text={WARNINGS[outcome]} />}
    </>
  );
}
