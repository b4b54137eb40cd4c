import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';

import { createDayScales, getDomain, listTickValues } from '@/components/charts/day-scales';
import { LineMarks } from '@/components/charts/LineMarks';
import { formatSigned, TEMPERATURE_SYMBOLS } from '@/components/format-values';
import { InfoCard } from '@/components/ui/InfoCard';
import { convertDeviation } from '@/domain/biometrics';
import { useCardContentWidth } from '@/hooks/use-card-content-width';
import { useAppSelector } from '@/hooks/use-store';
import { selectTemperatureChart } from '@/store/insights-selectors';
import { selectProfile, selectRegion } from '@/store/selectors';
import { selectCalibrationDayCount } from '@/store/today-selectors';
import { colors } from '@/theme';

import { CalibrationCard } from './CalibrationCard';
import { ChartCard } from './ChartCard';

const MIN_SPAN_DEGREES = 0.6;

const formatDegrees = (degrees: number): string => formatSigned(degrees, 1);

export function TemperatureCard(): ReactElement {
  const deviationsC = useAppSelector(selectTemperatureChart);
  const calibrationDayCount = useAppSelector(selectCalibrationDayCount);
  const isCalibrated = useAppSelector(
    (state) => selectProfile(state).calibrationState === 'calibrated',
  );
  const { temperatureUnit } = useAppSelector(selectRegion);
  const width = useCardContentWidth();
  if (calibrationDayCount !== null) return <CalibrationCard dayCount={calibrationDayCount} />;

  const values = deviationsC.map((deviationC) =>
    deviationC === null ? null : convertDeviation(deviationC, temperatureUnit),
  );
  const readings = values.filter((value) => value !== null);
  if (readings.length === 0) {
    return (
      <InfoCard
        icon="thermometer-outline"
        color="muted"
        title="No wrist temperature"
        details={
          isCalibrated
            ? 'Nothing has arrived in the last 30 days. Wear your watch overnight to bring the chart back.'
            : "Only some watches have the sensor. Your ratings don't depend on it."
        }
      />
    );
  }

  const domain = getDomain([...readings, 0], MIN_SPAN_DEGREES);
  const scales = createDayScales(width, domain);
  const unit = TEMPERATURE_SYMBOLS[temperatureUnit];
  return (
    <ChartCard
      title="Wrist temperature"
      subtitle="Change from your baseline"
      values={values}
      unit={unit}
      formatValue={formatDegrees}
      formatSpokenValue={(value) => `${formatDegrees(value)} ${unit}`}
      scales={scales}
      ticks={listTickValues(domain).map((value) => ({ value, label: formatDegrees(value) }))}
    >
      <Line
        x1={0}
        x2={scales.plotWidth}
        y1={scales.getY(0)}
        y2={scales.getY(0)}
        stroke={colors.inputBorder}
        strokeDasharray="3 4"
      />
      <LineMarks values={values} scales={scales} />
    </ChartCard>
  );
}
