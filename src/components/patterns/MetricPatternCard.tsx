import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { LIMITS, PHASES } from '@/domain/models';
import type { Metric } from '@/domain/patterns';
import { useAppSelector } from '@/hooks/use-store';
import { selectMetricSummary } from '@/store/pattern-selectors';

import { FindingText } from './FindingText';
import { describePhasePattern, formatMetricValue } from './pattern-text';
import { PhaseBars } from './PhaseBars';

const LOGGED_SUBTITLE = `As you logged it, out of ${LIMITS.scale.max}`;

const HEADINGS: Record<Metric, { title: string; subtitle: string }> = {
  energy: { title: 'Energy', subtitle: LOGGED_SUBTITLE },
  mood: { title: 'Mood', subtitle: LOGGED_SUBTITLE },
  sleepFelt: { title: 'How sleep felt', subtitle: LOGGED_SUBTITLE },
  hrvMs: { title: 'HRV', subtitle: 'Heart rate variability, from your watch' },
  sleepTotalMin: { title: 'Time asleep', subtitle: 'From your watch' },
};

export function MetricPatternCard({ metric }: { metric: Metric }): ReactElement {
  const { phases, finding } = useAppSelector((state) => selectMetricSummary(state, metric));
  // A logged scale fills its bar at 5. A measurement, always larger, does at its highest mean.
  const maxValue = Math.max(LIMITS.scale.max, ...PHASES.map((phase) => phases[phase].mean ?? 0));

  return (
    <Card {...HEADINGS[metric]}>
      <PhaseBars
        title={HEADINGS[metric].title}
        averages={phases}
        maxValue={maxValue}
        formatValue={(value) => formatMetricValue(metric, value)}
      />
      <FindingText
        finding={finding}
        describePattern={(pattern) => describePhasePattern(metric, pattern)}
      />
    </Card>
  );
}
