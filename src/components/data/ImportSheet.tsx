import { useState, type ReactElement } from 'react';

import { formatCount } from '@/components/format-values';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import type { ImportPlan } from '@/import-export/import-plan';
import { mergeImport, restoreBackup, type ImportPreview } from '@/store/import-data';
import { selectLaunchStatus } from '@/store/selectors';

import { ImportSummary } from './ImportSummary';

interface ImportSheetProps {
  preview: ImportPreview;
  onClose: () => void;
}

function MessageSheet({
  title,
  message,
  onClose,
}: {
  title: string;
  message: string;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <AppText color="muted">{message}</AppText>
    </Sheet>
  );
}

function describeAdditions({ newPeriods, newDays }: ImportPlan): string {
  const counts = [
    newPeriods.length > 0 && formatCount(newPeriods.length, 'period'),
    newDays.length > 0 && formatCount(newDays.length, 'day'),
  ];
  return `Added ${counts.filter(Boolean).join(' and ')}.`;
}

/** Shows what a picked file holds, and imports it after confirmation. */
export function ImportSheet({ preview, onClose }: ImportSheetProps): ReactElement {
  const status = useAppSelector(selectLaunchStatus);
  const { runThunk, isPending, error } = useThunkRunner();
  const [percent, setPercent] = useState(0);
  const [isFinished, setIsFinished] = useState(false);

  if (preview.kind === 'failure') {
    return (
      <MessageSheet title="We can't import this file" message={preview.message} onClose={onClose} />
    );
  }
  const isRestore = preview.kind === 'restore';
  if (!isRestore && status !== 'ready') {
    const message =
      "This file isn't a Tidemark backup. Finish setting up first, then bring it in from Settings with Import data.";
    return <MessageSheet title="One step first" message={message} onClose={onClose} />;
  }

  const updateProgress = (fraction: number): void => setPercent(Math.round(fraction * 100));
  const thunk = isRestore
    ? restoreBackup(preview.file.snapshot, updateProgress)
    : mergeImport(preview.file, updateProgress);
  const hasNewRecords =
    isRestore || preview.plan.newPeriods.length + preview.plan.newDays.length > 0;
  const replacesData = isRestore && status !== 'onboarding';
  const successText = isRestore ? 'Your backup is restored.' : describeAdditions(preview.plan);

  function renderFooter(): ReactElement {
    if (isPending) {
      return (
        <>
          <ProgressBar label="Import progress" value={percent} max={100} />
          <AppText variant="small" color="muted" align="center">{`Importing… ${percent}%`}</AppText>
        </>
      );
    }
    if (isFinished || !hasNewRecords) {
      return (
        <>
          {isFinished ? (
            <Notice tone="success" text={successText} />
          ) : (
            <Notice text="There is nothing new to add from this file." />
          )}
          <Button label="Done" onPress={onClose} />
        </>
      );
    }
    const restoreLabel = replacesData ? 'Replace my data' : 'Restore';
    return (
      <>
        {replacesData && (
          <Notice text="Restoring replaces everything in Tidemark on this phone with the backup. This can't be undone." />
        )}
        <SaveErrorNotice
          error={error}
          message="The import didn't finish. What you had is still here, so try again."
        />
        <Button
          label={isRestore ? restoreLabel : 'Import'}
          variant={replacesData ? 'danger' : 'primary'}
          onPress={() => runThunk(thunk, () => setIsFinished(true))}
        />
      </>
    );
  }

  return (
    <Sheet
      title={isRestore ? 'Restore backup' : 'Import data'}
      onClose={isPending ? undefined : onClose}
      footer={renderFooter()}
    >
      <ImportSummary file={preview.file} plan={isRestore ? null : preview.plan} />
    </Sheet>
  );
}
