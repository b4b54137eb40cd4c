import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { RuledList } from './RuledList';

interface ListCardProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A titled card with a rule between its rows. */
export function ListCard({ children, ...heading }: ListCardProps): ReactElement {
  return (
    <Card isList {...heading}>
      <RuledList>{children}</RuledList>
    </Card>
  );
}
