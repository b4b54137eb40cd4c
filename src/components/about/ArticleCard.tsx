import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

interface ArticleCardProps {
  title: string;
  paragraphs: string[];
  children?: ReactNode;
}

export function ArticleCard({ title, paragraphs, children }: ArticleCardProps): ReactElement {
  return (
    <Card title={title}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="muted">
          {paragraph}
        </AppText>
      ))}
      {children}
    </Card>
  );
}
