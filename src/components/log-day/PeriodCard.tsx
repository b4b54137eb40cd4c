import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { FLOW_LABELS } from '@/components/labels';
import { Card } from '@/components/ui/Card';
import { Choice, ChoiceGroup } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { isPeriodFlow } from '@/domain/day-logs';
import { FLOWS, type Flow } from '@/domain/models';
import type { PeriodContext } from '@/domain/period-context';
import { useCardContentWidth } from '@/hooks/use-card-content-width';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { space } from '@/theme';

import type { FieldGroupProps } from './log-day-form';

const MIN_TILE_WIDTH = 49;
const FLOW_ICON_SIZES: Record<Flow, number> = {
  none: 16,
  spotting: 11,
  light: 15,
  medium: 19,
  heavy: 24,
};

interface PeriodCardProps extends FieldGroupProps {
  context: PeriodContext;
  isStoredStart: boolean;
}

export function PeriodCard({ control, context, isStoredStart }: PeriodCardProps): ReactElement {
  const { field: flow } = useController({ control, name: 'flow' });
  const { field: start } = useController({ control, name: 'isPeriodStart' });
  const { field: end } = useController({ control, name: 'isPeriodEnd' });
  const { formatDate } = useDateFormatter();
  const minTileWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const rowWidth = useCardContentWidth();
  // Five tiles that do not fit one row wrap after the third, or sooner with large text.
  const fitsOneRow = rowWidth >= FLOWS.length * (minTileWidth + space.inline);
  const tileWidth = fitsOneRow ? minTileWidth : Math.max(minTileWidth, rowWidth / 4);

  function getAdvice(): string | null {
    if (isStoredStart) {
      if (start.value) return null;
      return context.hasEarlierCycle
        ? 'Saving joins this cycle to the one before it.'
        : 'Saving removes this cycle and its ratings.';
    }
    if (start.value && context.endsPause) {
      return 'Saving ends your pause, and predictions start again from this day.';
    }
    if (start.value) {
      const movedDates = context.movedStartDates
        .map((date) => formatDate(date, 'short'))
        .join(' and ');
      return movedDates ? `Saving moves your period start from ${movedDates} to this day.` : null;
    }
    return isPeriodFlow(flow.value) && !context.isInPeriod && !context.isPaused
      ? 'Is this the first day of a period? If so, turn on "My period started".'
      : null;
  }

  const advice = getAdvice();
  return (
    <Card title="Flow">
      <ChoiceGroup role="radiogroup" aria-label="Flow">
        {FLOWS.map((option) => (
          <Choice
            key={option}
            role="radio"
            shape="tile"
            style={{ flexBasis: tileWidth }}
            color={option === 'none' ? 'muted' : 'menstrual'}
            icon={{ name: option === 'none' ? 'remove' : 'water', size: FLOW_ICON_SIZES[option] }}
            text={FLOW_LABELS[option]}
            isChecked={flow.value === option}
            onPress={() => flow.onChange(option)}
          />
        ))}
      </ChoiceGroup>
      <View>
        <SwitchRow label="My period started" value={start.value} onChange={start.onChange} />
        {(context.canEndPeriod || start.value) && (
          <SwitchRow label="My period ended" value={end.value} onChange={end.onChange} />
        )}
      </View>
      {advice && <Notice text={advice} />}
    </Card>
  );
}
