import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { RuledList } from '@/components/ui/RuledList';

interface SettingsCardProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function SettingsCard({ children, ...heading }: SettingsCardProps): ReactElement {
  return (
    <Card isList {...heading}>
      <RuledList>{children}</RuledList>
    </Card>
  );
}
