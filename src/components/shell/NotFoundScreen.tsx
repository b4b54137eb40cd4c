import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';
import { useGoBack } from '@/hooks/use-go-back';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = "That page doesn't exist",
  message = 'The link may be old or mistyped.',
}: NotFoundScreenProps): ReactElement {
  const goBack = useGoBack();
  return (
    <StackPage footer={<Button label="Back to Tidemark" onPress={goBack} />}>
      <EmptyState icon="compass-outline" title={title} message={message} />
    </StackPage>
  );
}
