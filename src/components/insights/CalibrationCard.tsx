import type { ReactElement } from 'react';

import { formatCount } from '@/components/format-values';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { CALIBRATION_DAYS } from '@/domain/calibration';

import { MetricHeading } from './MetricHeading';

export function CalibrationCard({ dayCount }: { dayCount: number }): ReactElement {
  return (
    <Card>
      <MetricHeading
        title="Wrist temperature"
        subtitle="Learning your baseline"
        value={`Day ${dayCount} of ${CALIBRATION_DAYS}`}
      />
      <ProgressBar
        label="Temperature calibration"
        value={dayCount}
        max={CALIBRATION_DAYS}
        isSegmented
      />
      <AppText variant="small" color="muted">
        {`Wear your watch for ${formatCount(CALIBRATION_DAYS - dayCount, 'more night')} to see how your temperature changes. A missed night only pauses the count.`}
      </AppText>
    </Card>
  );
}
