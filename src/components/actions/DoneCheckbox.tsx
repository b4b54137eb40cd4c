import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { DailyAction } from '@/domain/actions';
import type { ThunkRunner } from '@/hooks/use-thunk-runner';
import { setActionStatus } from '@/store/actions';

interface DoneCheckboxProps extends Partial<Pick<TouchableProps, 'style' | 'children'>> {
  action: DailyAction;
  /** The parent's runner, because the parent shows a failure. */
  runThunk: ThunkRunner['runThunk'];
}

export function DoneCheckbox({
  action: { template, status },
  runThunk,
  style,
  children,
}: DoneCheckboxProps): ReactElement {
  const isDone = status === 'done';

  return (
    <Touchable
      role="checkbox"
      label={`Done: ${template.title}`}
      isChecked={isDone}
      onPress={() => runThunk(setActionStatus(template.id, isDone ? null : 'done'))}
      style={style}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        color={isDone ? 'positive' : 'muted'}
        size={26}
      />
      {children}
    </Touchable>
  );
}
