import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors, type ColorName } from '@/theme';

import type { DayScales } from './day-scales';

const BAR_SHARE_OF_DAY = 0.7;

interface StackedBarMarksProps {
  /** One value per layer for each day, bottom layer first. Null for a day without a bar. */
  stacks: (number[] | null)[];
  layerColors: ColorName[];
  scales: DayScales;
}

/** Draws each layer as one path, so the number of native views does not grow with the days. */
export function StackedBarMarks({
  stacks,
  layerColors,
  scales,
}: StackedBarMarksProps): ReactElement {
  function getLayerPath(layerIndex: number): string {
    const segments = stacks.map((stack, dayIndex) => {
      if (!stack) return '';
      const bottom = stack.slice(0, layerIndex).reduce((total, value) => total + value, 0);
      const top = bottom + (stack[layerIndex] ?? 0);
      return `M${scales.getX(dayIndex)},${scales.getY(bottom)}V${scales.getY(top)}`;
    });
    return segments.join('');
  }

  return (
    <>
      {layerColors.map((color, layerIndex) => (
        <Path
          key={color}
          d={getLayerPath(layerIndex)}
          stroke={colors[color]}
          strokeWidth={scales.dayWidth * BAR_SHARE_OF_DAY}
        />
      ))}
    </>
  );
}
