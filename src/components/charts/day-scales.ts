import { scaleLinear } from 'd3-scale';

import { CHART_DAY_COUNT } from '@/store/insights-selectors';

export const PLOT_HEIGHT = 108;
const VALUE_AXIS_WIDTH = 34;
// Keeps a point at either end of the domain inside the plot.
const VERTICAL_INSET = 7;

export interface DayScales {
  /** The chart's width without the value axis. */
  plotWidth: number;
  dayWidth: number;
  /** The centre of the day at `index`. */
  getX: (index: number) => number;
  getY: (value: number) => number;
  /** The index of the day nearest to `x`. */
  getIndex: (x: number) => number;
}

export function createDayScales(chartWidth: number, domain: [number, number]): DayScales {
  const plotWidth = chartWidth - VALUE_AXIS_WIDTH;
  const dayWidth = plotWidth / CHART_DAY_COUNT;
  const xScale = scaleLinear(
    [0, CHART_DAY_COUNT - 1],
    [dayWidth / 2, plotWidth - dayWidth / 2],
  ).clamp(true);
  return {
    plotWidth,
    dayWidth,
    getX: xScale,
    getY: scaleLinear(domain, [PLOT_HEIGHT - VERTICAL_INSET, VERTICAL_INSET]),
    getIndex: (x) => Math.round(xScale.invert(x)),
  };
}

/** The extent of `values`, widened around its centre to at least `minSpan`. */
export function getDomain(values: number[], minSpan: number): [number, number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}

/** About three round values inside `domain`. */
export function listTickValues(domain: [number, number]): number[] {
  return scaleLinear().domain(domain).ticks(3);
}
