import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowMessage } from '@/components/ui/RowMessage';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { previewImport, type ImportPreview } from '@/store/import-data';

import { ImportSheet } from './ImportSheet';

export function ImportRow(rowProps: { label: string; detail: string }): ReactElement {
  const { runThunk, isPending, error } = useThunkRunner();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  return (
    <>
      <ListRow
        {...rowProps}
        icon="download-outline"
        isBusy={isPending}
        onPress={() => runThunk(previewImport(), setPreview)}
      />
      {error !== null && (
        <RowMessage
          tone="error"
          text="We couldn't open that file, so nothing was imported. Try again."
        />
      )}
      {preview && <ImportSheet preview={preview} onClose={() => setPreview(null)} />}
    </>
  );
}
