import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { PHASES } from '@/domain/models';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { ChartDay } from '@/store/insights-selectors';
import { colors, maxTextScales } from '@/theme';

import type { DayScales } from './day-scales';

const STRIP_HEIGHT = 4;
const STRIP_Y = 10;
const AXIS_HEIGHT = 16;
// A diamond 7 points wide, drawn from its top corner.
const ANOMALY_SHAPE = 'l3.5,3.5l-3.5,3.5l-3.5,-3.5z';

interface DayAxisProps {
  days: ChartDay[];
  scales: DayScales;
}

/** The anomaly marks, the phase strip and the dates under a plot. */
export function DayAxis({ days, scales }: DayAxisProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const { plotWidth, dayWidth, getX } = scales;
  const dateLabels = [days[0], days[Math.floor(days.length / 2)]].map(
    (day) => day && formatDate(day.date, 'dayMonth'),
  );
  const anomalyPath = days
    .map((day, index) => (day.isAnomaly ? `M${getX(index)},0${ANOMALY_SHAPE}` : ''))
    .join('');

  return (
    <View style={{ width: plotWidth }}>
      <Svg width={plotWidth} height={AXIS_HEIGHT}>
        {[...PHASES, null].map((phase) => (
          <Path
            key={phase ?? 'none'}
            d={days
              .map((day, index) =>
                day.phase === phase ? `M${index * dayWidth},${STRIP_Y}h${dayWidth}` : '',
              )
              .join('')}
            stroke={colors[phase ?? 'border']}
            strokeWidth={STRIP_HEIGHT}
          />
        ))}
        <Path d={anomalyPath} fill={colors.text} />
      </Svg>
      <View style={styles.labels}>
        {[...dateLabels, 'Today'].map((label) => (
          <AppText
            key={label}
            variant="tiny"
            color="muted"
            maxFontSizeMultiplier={maxTextScales.graphic}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
