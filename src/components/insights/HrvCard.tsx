import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { createDayScales, getDomain, listTickValues } from '@/components/charts/day-scales';
import { LineMarks } from '@/components/charts/LineMarks';
import { formatUsualRange } from '@/components/format-values';
import { InfoCard } from '@/components/ui/InfoCard';
import { MIN_BASELINE_SAMPLES } from '@/domain/biometrics';
import { useCardContentWidth } from '@/hooks/use-card-content-width';
import { useAppSelector } from '@/hooks/use-store';
import { selectHrvChart } from '@/store/insights-selectors';
import { colors } from '@/theme';

import { ChartCard } from './ChartCard';
import { HrvExplanation } from './HrvExplanation';

const MIN_SPAN_MS = 20;
// A thinner band's two labels would overlap, so the axis shows round values instead.
const MIN_LABELLED_BAND_HEIGHT = 16;

const formatHrv = (valueMs: number): string => String(Math.round(valueMs));

export function HrvCard(): ReactElement {
  const { values, baseline, baselineSampleCount } = useAppSelector(selectHrvChart);
  const width = useCardContentWidth();
  const readings = values.filter((value) => value !== null);
  if (readings.length === 0) {
    return (
      <InfoCard
        icon="pulse"
        color="muted"
        title="No HRV readings"
        details="Heart rate variability is recorded while you sleep. Wear your watch overnight, and check that it shares HRV."
      />
    );
  }

  const band = baseline && {
    low: Math.max(0, baseline.mean - baseline.sd),
    high: baseline.mean + baseline.sd,
  };
  const bandEdges = band ? [band.low, band.high] : [];
  const domain = getDomain([...readings, ...bandEdges], MIN_SPAN_MS);
  const scales = createDayScales(width, domain);
  const bandHeight = band ? scales.getY(band.low) - scales.getY(band.high) : 0;
  const tickValues = bandHeight >= MIN_LABELLED_BAND_HEIGHT ? bandEdges : listTickValues(domain);

  return (
    <ChartCard
      title="HRV"
      subtitle={
        baseline
          ? `Your usual range is ${formatUsualRange(baseline)}`
          : `Learning your usual range: ${baselineSampleCount} of ${MIN_BASELINE_SAMPLES} days`
      }
      values={values}
      unit="ms"
      formatValue={formatHrv}
      formatSpokenValue={(value) => `${formatHrv(value)} milliseconds`}
      scales={scales}
      ticks={tickValues.map((value) => ({ value, label: formatHrv(value) }))}
      renderFooter={() => <HrvExplanation />}
    >
      {band && (
        <Rect
          y={scales.getY(band.high)}
          width={scales.plotWidth}
          height={bandHeight}
          rx={4}
          fill={colors.raised}
        />
      )}
      <LineMarks values={values} scales={scales} />
    </ChartCard>
  );
}
