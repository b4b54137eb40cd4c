import { curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme';

import type { DayScales } from './day-scales';

const ISOLATED_POINT_RADIUS = 2.5;

interface LineMarksProps {
  values: (number | null)[];
  scales: DayScales;
}

/** A line that breaks at each null. A value without a neighbour is drawn as a point. */
export function LineMarks({ values, scales }: LineMarksProps): ReactElement {
  const createPath = line<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => scales.getX(index))
    .y((value) => scales.getY(value ?? 0))
    .curve(curveMonotoneX);
  const hasNeighbour = (index: number): boolean =>
    (values[index - 1] ?? values[index + 1] ?? null) !== null;

  return (
    <>
      <Path
        testID="chart-line"
        d={createPath(values) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {values.map((value, index) =>
        value === null || hasNeighbour(index) ? null : (
          <Circle
            key={index}
            testID="chart-point"
            cx={scales.getX(index)}
            cy={scales.getY(value)}
            r={ISOLATED_POINT_RADIUS}
            fill={colors.accent}
          />
        ),
      )}
    </>
  );
}
