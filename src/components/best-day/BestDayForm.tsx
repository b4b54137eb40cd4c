import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Choice, ChoiceGroup } from '@/components/ui/Choice';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { RuledList } from '@/components/ui/RuledList';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { BestDayQuery } from '@/domain/best-day';
import type { DateRange, IsoDate } from '@/domain/dates';
import { DIMENSIONS } from '@/domain/models';

import { WORK_LABELS } from './best-day-text';

const WORK_QUESTION = 'What are you planning?';

interface BestDayFormProps {
  query: BestDayQuery;
  /** The dates that the pickers offer. */
  bounds: DateRange;
  onChange: (query: BestDayQuery) => void;
}

/** Moving one date past the other moves both, so the range is never empty. */
export function BestDayForm({ query, bounds, onChange }: BestDayFormProps): ReactElement {
  const { startDate, endDate } = query.range;
  const pickerProps = { mode: 'date', minDate: bounds.startDate, maxDate: bounds.endDate } as const;

  function changeStartDate(date: IsoDate): void {
    onChange({ ...query, range: { startDate: date, endDate: date > endDate ? date : endDate } });
  }

  function changeEndDate(date: IsoDate): void {
    onChange({
      ...query,
      range: { startDate: date < startDate ? date : startDate, endDate: date },
    });
  }

  return (
    <>
      <Card title={WORK_QUESTION}>
        <ChoiceGroup role="radiogroup" aria-label={WORK_QUESTION}>
          {DIMENSIONS.map((dimension) => (
            <Choice
              key={dimension}
              role="radio"
              text={WORK_LABELS[dimension]}
              isChecked={dimension === query.dimension}
              onPress={() => onChange({ ...query, dimension })}
            />
          ))}
        </ChoiceGroup>
      </Card>
      <Card isList>
        <RuledList>
          <DateTimeRow label="From" value={startDate} onChange={changeStartDate} {...pickerProps} />
          <DateTimeRow label="Until" value={endDate} onChange={changeEndDate} {...pickerProps} />
          <SwitchRow
            label="Weekdays only"
            value={query.weekdaysOnly}
            onChange={(weekdaysOnly) => onChange({ ...query, weekdaysOnly })}
          />
        </RuledList>
      </Card>
    </>
  );
}
