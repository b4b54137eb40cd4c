import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayScales } from '@/components/charts/day-scales';
import { DayAxis } from '@/components/charts/DayAxis';
import { DayCursor } from '@/components/charts/DayCursor';
import { DayPlot, type AxisTick } from '@/components/charts/DayPlot';
import { DayScrubber } from '@/components/charts/DayScrubber';
import { MISSING_VALUE } from '@/components/format-values';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { selectChartDays } from '@/store/insights-selectors';
import { maxTextScales, space } from '@/theme';

import { listDayTags, summarizeChart } from './chart-text';
import { MetricHeading } from './MetricHeading';

interface ChartCardProps {
  title: string;
  subtitle: string;
  /** One entry per chart day, of which at least one is a number. */
  values: (number | null)[];
  unit?: string;
  formatValue: (value: number) => string;
  formatSpokenValue: (value: number) => string;
  scales: DayScales;
  ticks: AxisTick[];
  /** Shown under the chart, for the day at `index`. */
  renderFooter?: (index: number) => ReactNode;
  /** SVG marks. */
  children: ReactNode;
}

/** The frame of every 30-day chart. It reads out the selected day, at first the latest reading. */
export function ChartCard(props: ChartCardProps): ReactElement | null {
  const { title, subtitle, values, unit, formatValue, formatSpokenValue, scales, ticks } = props;
  const days = useAppSelector(selectChartDays);
  const { formatDate } = useDateFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const index = selectedIndex ?? values.findLastIndex((value) => value !== null);
  const day = days[index];
  if (!day) return null;

  const value = values[index] ?? null;
  const dateText = day === days.at(-1) ? 'Today' : formatDate(day.date, 'short');
  const dayTexts = [dateText, ...listDayTags(day)];
  const spokenValue = value === null ? 'No reading' : formatSpokenValue(value);

  return (
    <Card style={styles.card}>
      <MetricHeading
        title={title}
        subtitle={subtitle}
        value={value === null ? MISSING_VALUE : formatValue(value)}
        unit={unit}
      />
      <DayScrubber
        name={title}
        label={`${summarizeChart(title, values, formatSpokenValue)}. ${subtitle}`}
        valueText={[spokenValue, ...dayTexts].join(', ')}
        index={index}
        scales={scales}
        onChange={setSelectedIndex}
      >
        {/* The spacers keep the caption over the cursor and inside the plot. */}
        <View style={[styles.caption, { width: scales.plotWidth }]}>
          <View style={{ flexGrow: index }} />
          <AppText
            variant="tinyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={maxTextScales.graphic}
            style={styles.captionText}
          >
            {dayTexts.join(' · ')}
          </AppText>
          <View style={{ flexGrow: days.length - 1 - index }} />
        </View>
        <View>
          <DayPlot scales={scales} ticks={ticks}>
            {props.children}
          </DayPlot>
          <DayCursor x={scales.getX(index)} y={value === null ? null : scales.getY(value)} />
        </View>
        <DayAxis days={days} scales={scales} />
      </DayScrubber>
      {props.renderFooter?.(index)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.inline },
  caption: { flexDirection: 'row', marginBottom: space.tight },
  captionText: { flexShrink: 1 },
});
