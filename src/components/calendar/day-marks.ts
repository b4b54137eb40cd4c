import { StyleSheet, type ViewStyle } from 'react-native';

import type { CalendarDay } from '@/domain/calendar';
import type { Flow } from '@/domain/models';
import { applyOpacity, colors, radii } from '@/theme';

const FLOW_DOT_SIZES: Record<Flow, number> = {
  none: 0,
  spotting: 4,
  light: 5.5,
  medium: 7,
  heavy: 9,
};

/** The one mark for what was entered on a day. The anomaly mark already implies a log. */
export function getEntryMark(day: CalendarDay): 'flow' | 'periodDay' | 'log' | null {
  if (day.flow !== 'none') return 'flow';
  if (day.isPeriodDay) return 'periodDay';
  return day.hasLog && !day.isAnomaly ? 'log' : null;
}

export function getFlowDotStyle(flow: Flow): ViewStyle {
  const size = FLOW_DOT_SIZES[flow];
  return { width: size, height: size, borderRadius: radii.pill, backgroundColor: colors.menstrual };
}

/** The marks that the day cells and the legend share. */
export const dayMarkStyles = StyleSheet.create({
  periodDay: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.menstrual,
  },
  log: { width: 8, height: 2.5, borderRadius: radii.pill, backgroundColor: colors.muted },
  anomaly: {
    width: 6,
    height: 6,
    backgroundColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
  predicted: { backgroundColor: applyOpacity('menstrual', 0.2) },
  possibleStart: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity('menstrual', 0.7),
  },
  fertile: { borderWidth: 1, borderColor: applyOpacity('ovulatory', 0.7) },
});
