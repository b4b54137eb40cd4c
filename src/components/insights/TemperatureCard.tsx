import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';

import { createDayScales, getDomain, listTickValues } from '@/components/charts/day-scales';
import { LineMarks } from '@/components/charts/LineMarks';
import { formatDeviation, TEMPERATURE_SYMBOLS } from '@/components/format-values';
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

const MIN_SPAN_C = 0.6;

export function TemperatureCard(): ReactElement {
  const deviationsC = useAppSelector(selectTemperatureChart);
  const calibrationDayCount = useAppSelector(selectCalibrationDayCount);
  const isCalibrated = useAppSelector(
    (state) => selectProfile(state).calibrationState === 'calibrated',
  );
  const { temperatureUnit } = useAppSelector(selectRegion);
  const width = useCardContentWidth();
  if (calibrationDayCount !== null) return <CalibrationCard dayCount={calibrationDayCount} />;

  const readings = deviationsC.filter((value) => value !== null);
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

  const domain = getDomain([...readings, 0], MIN_SPAN_C);
  const scales = createDayScales(width, domain);
  const formatDegrees = (deviationC: number): string =>
    formatDeviation(deviationC, temperatureUnit);
  // The plot is in °C, and the ticks are round values in the device's unit.
  const degreesPerC = convertDeviation(1, temperatureUnit);
  const ticks = listTickValues([domain[0] * degreesPerC, domain[1] * degreesPerC])
    .map((degrees) => degrees / degreesPerC)
    .map((value) => ({ value, label: formatDegrees(value) }));
  const unit = TEMPERATURE_SYMBOLS[temperatureUnit];
  return (
    <ChartCard
      title="Wrist temperature"
      subtitle="Change from your baseline"
      values={deviationsC}
      unit={unit}
      formatValue={formatDegrees}
      formatSpokenValue={(value) => `${formatDegrees(value)} ${unit}`}
      scales={scales}
      ticks={ticks}
    >
      <Line
        x1={0}
        x2={scales.plotWidth}
        y1={scales.getY(0)}
        y2={scales.getY(0)}
        stroke={colors.inputBorder}
        strokeDasharray="3 4"
      />
      <LineMarks values={deviationsC} scales={scales} />
    </ChartCard>
  );
}
