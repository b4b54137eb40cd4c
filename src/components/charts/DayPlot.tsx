import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { colors, maxTextScales, typeScale } from '@/theme';

import { PLOT_HEIGHT, type DayScales } from './day-scales';

export interface AxisTick {
  value: number;
  label: string;
}

interface DayPlotProps {
  scales: DayScales;
  ticks: AxisTick[];
  /** SVG marks, drawn over the grid. */
  children: ReactNode;
}

/** The grid, the value axis and the marks. */
export function DayPlot({ scales, ticks, children }: DayPlotProps): ReactElement {
  const { plotWidth, getY } = scales;
  return (
    <View>
      <Svg width={plotWidth} height={PLOT_HEIGHT}>
        {ticks.map(({ value }) => (
          <Line
            key={value}
            x1={0}
            x2={plotWidth}
            y1={getY(value)}
            y2={getY(value)}
            stroke={colors.raised}
          />
        ))}
        {children}
      </Svg>
      {ticks.map(({ value, label }) => (
        <AppText
          key={value}
          variant="tiny"
          color="muted"
          maxFontSizeMultiplier={maxTextScales.graphic}
          style={[styles.tick, { top: getY(value) - typeScale.tiny.lineHeight / 2 }]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', right: 0 },
});
