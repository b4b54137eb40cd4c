import { useState, type ReactElement } from 'react';

import { formatCount } from '@/components/format-values';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RuledList } from '@/components/ui/RuledList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { toLocalDate } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useServices } from '@/hooks/use-services';
import { FORMAT_DESCRIPTIONS } from '@/import-export/format-descriptions';
import { getDateSpan, type ImportPlan } from '@/import-export/import-plan';
import type { ParsedFile } from '@/import-export/import-types';

const SKIPPED_ROWS_PER_PAGE = 10;

interface ImportSummaryProps {
  file: ParsedFile;
  /** Null for a restore, which keeps nothing. */
  plan: ImportPlan | null;
}

function describeExisting(existingCount = 0): string | undefined {
  return existingCount > 0 ? `${existingCount} already here, kept as you logged them` : undefined;
}

export function ImportSummary({ file, plan }: ImportSummaryProps): ReactElement {
  const { clock } = useServices();
  const { formatDate, formatRange } = useDateFormatter();
  const [visibleRowCount, setVisibleRowCount] = useState(SKIPPED_ROWS_PER_PAGE);
  const { name, scope } = FORMAT_DESCRIPTIONS[file.format];
  const dateSpan = getDateSpan(file);
  const { skippedRows } = file;

  return (
    <>
      <RuledList>
        <ListRow label="Format" value={name} />
        {file.format === 'tidemark-backup' && (
          <ListRow
            label="Made on"
            value={formatDate(
              toLocalDate(Date.parse(file.createdAt), clock.getTimeZone()),
              'dayMonthYear',
            )}
          />
        )}
        {dateSpan && <ListRow label="Dates" value={formatRange(dateSpan, 'dayMonthYear')} />}
        <ListRow
          label="Periods"
          detail={describeExisting(plan?.existingPeriodCount)}
          value={String(file.periods.length)}
        />
        <ListRow
          label="Logged days"
          detail={describeExisting(plan?.existingDayCount)}
          value={String(file.days.length)}
        />
      </RuledList>
      <AppText variant="small" color="muted">
        {scope}
      </AppText>
      {file.warnings.map((warning) => (
        <Notice key={warning} text={warning} />
      ))}
      {skippedRows.length > 0 && (
        <SectionHeading title={`${formatCount(skippedRows.length, 'row')} skipped`} />
      )}
      {skippedRows.slice(0, visibleRowCount).map(({ rowNumber, reason }, index) => (
        <AppText key={index} variant="small" color="muted">
          {`Row ${rowNumber}: ${reason}`}
        </AppText>
      ))}
      {skippedRows.length > visibleRowCount && (
        <Button
          label="Show more skipped rows"
          variant="secondary"
          isCompact
          onPress={() => setVisibleRowCount(visibleRowCount * 3)}
        />
      )}
    </>
  );
}
