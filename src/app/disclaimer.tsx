import type { ReactElement } from 'react';

import { ArticleCard } from '@/components/about/ArticleCard';
import { DisclaimerCards } from '@/components/about/DisclaimerCards';
import { CloseButton } from '@/components/ui/CloseButton';
import { PageHeading } from '@/components/ui/PageHeading';
import { StackPage } from '@/components/ui/StackPage';

export default function DisclaimerScreen(): ReactElement {
  return (
    <StackPage>
      <PageHeading overline="Please keep in mind" title="Disclaimer" accessory={<CloseButton />} />
      <DisclaimerCards />
      <ArticleCard
        title="Estimates can be wrong"
        paragraphs={[
          "Tidemark works out phases and the fertile estimate from dates. It can't tell whether or when you ovulate, and you can become pregnant on days that it doesn't mark.",
          'Its suggestions are general ideas, not medical or dietary advice. If pain, bleeding, a missed period or your mood worries you, talk to a doctor or nurse.',
        ]}
      />
    </StackPage>
  );
}
