import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';

export function DoneMark({ isDone }: { isDone: boolean }): ReactElement {
  return (
    <Icon
      name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
      color={isDone ? 'positive' : 'muted'}
      size={26}
    />
  );
}
