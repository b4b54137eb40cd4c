import type { ReactElement } from 'react';

import { ArticleCard } from '@/components/about/ArticleCard';
import { PriorTable } from '@/components/about/PriorTable';
import { HRV_EXPLANATION } from '@/components/labels';
import { CloseButton } from '@/components/ui/CloseButton';
import { PageHeading } from '@/components/ui/PageHeading';
import { StackPage } from '@/components/ui/StackPage';
import { RATING_THRESHOLDS } from '@/domain/scores';

const { S, A, B } = RATING_THRESHOLDS;

export default function ScoresScreen(): ReactElement {
  return (
    <StackPage>
      <PageHeading
        overline="An estimate to plan with"
        title="How scores work"
        accessory={<CloseButton />}
      />
      <ArticleCard
        title="1. Your phase sets the start"
        paragraphs={[
          'Five strengths and your energy each start at a number from 0 to 100. These are the same for everyone.',
        ]}
      >
        <PriorTable />
      </ArticleCard>
      <ArticleCard
        title="2. Your body adjusts it"
        paragraphs={[
          HRV_EXPLANATION,
          'HRV at the top of your usual range adds 5 points, and at the bottom takes 5 away, up to 15 either way. Below that range, Quiet Mode turns on. In the forecast, your recent HRV counts half as much for each day ahead.',
          'Under 6 hours of sleep takes away 10 points. The energy you log moves your energy score by up to 5. A missing reading changes nothing.',
        ]}
      />
      <ArticleCard
        title="3. The average sets the letter"
        paragraphs={[
          `An average of ${S} or more across the five strengths is an S, ${A} or more is an A, ${B} or more is a B, and anything lower is a C.`,
        ]}
      />
      <ArticleCard
        title="What the evidence shows"
        paragraphs={[
          'Symptoms, sleep and temperature can change across a cycle, and how much differs a lot from person to person.',
          'Research does not show that phase changes how well you think. A 2025 review of many studies (Jang and others, PLOS ONE) found no reliable effect on cognitive tests.',
          'So the starting numbers are a planning aid, not a measurement, and a B or C never means that you are less able. Your patterns, in Insights, show what your own logs say.',
        ]}
      />
    </StackPage>
  );
}
