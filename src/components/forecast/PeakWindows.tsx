import type { ReactElement } from 'react';

import { InfoCard } from '@/components/ui/InfoCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { countDaysBetween, type IsoDate } from '@/domain/dates';
import { FORECAST_DAYS } from '@/domain/day-summary';
import type { Forecast, PeakWindow } from '@/domain/forecast';
import { useDateFormatter } from '@/hooks/use-date-formatter';

import { WeekBars } from './WeekBars';

interface PeakWindowsProps {
  forecast: Forecast;
  currentDate: IsoDate;
}

export function PeakWindows({ forecast, currentDate }: PeakWindowsProps): ReactElement {
  const { days, peakWindows, laterPeakWindow } = forecast;
  const { formatDate, formatRange } = useDateFormatter();

  function describeWindow({ dayCount, strongestDate, quietModeDate }: PeakWindow): string[] {
    const daysAhead = countDaysBetween(currentDate, strongestDate);
    const dateText = formatDate(strongestDate, daysAhead < FORECAST_DAYS ? 'weekday' : 'short');
    const lines = [`${dayCount} days · strongest ${daysAhead === 0 ? 'today' : `on ${dateText}`}`];
    return quietModeDate ? [...lines, 'Today is in Quiet Mode, so go gently.'] : lines;
  }

  return (
    <>
      <SectionHeading title="Peak windows" />
      {peakWindows.map((peakWindow, index) => (
        <InfoCard
          key={peakWindow.startDate}
          icon="sparkles"
          isTinted
          title={formatRange(peakWindow, 'short')}
          details={describeWindow(peakWindow)}
        >
          {index === 0 && <WeekBars days={days} />}
        </InfoCard>
      ))}
      {peakWindows.length === 0 && (
        <InfoCard
          icon="sparkles-outline"
          color="muted"
          title="No peak window this week"
          details={`That takes two S or A days in a row.${laterPeakWindow ? ` The next one is estimated for ${formatRange(laterPeakWindow, 'dayMonth')}.` : ''}`}
        >
          <WeekBars days={days} />
        </InfoCard>
      )}
    </>
  );
}
