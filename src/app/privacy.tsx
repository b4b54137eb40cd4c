import type { ReactElement } from 'react';

import { ArticleCard } from '@/components/about/ArticleCard';
import { HEALTH_STORE_LABELS } from '@/components/labels';
import { CloseButton } from '@/components/ui/CloseButton';
import { PageHeading } from '@/components/ui/PageHeading';
import { StackPage } from '@/components/ui/StackPage';
import { useServices } from '@/hooks/use-services';

/** Health Connect's permission screen links here, so the route is open before onboarding too. */
export default function PrivacyScreen(): ReactElement {
  const storeName = HEALTH_STORE_LABELS[useServices().healthStore.name];

  return (
    <StackPage>
      <PageHeading overline="How your data is kept" title="Privacy" accessory={<CloseButton />} />
      <ArticleCard
        title="It stays on your phone"
        paragraphs={[
          'Tidemark has no account, no server, no ads and no analytics. It uploads nothing, so there is nothing for us to see, share or sell.',
          "Your data is also kept out of your phone's cloud backup. If you lose the phone, only a backup file that you made can bring it back.",
        ]}
      />
      <ArticleCard
        title={storeName}
        paragraphs={[
          'With your permission, Tidemark reads heart rate variability and sleep to adjust your daily estimates, and wrist or skin temperature to chart it, also in the background. It reads past period starts so that you can bring in your history.',
          `While sync is on, it saves your period starts to ${storeName}, where that app's own sharing and backup settings apply. It saves nothing else there.`,
        ]}
      />
      <ArticleCard
        title="Files you export"
        paragraphs={[
          'A backup or CSV goes only where you send it. These files are not encrypted, and Tidemark keeps no copy of them.',
        ]}
      />
      <ArticleCard
        title="Deleting"
        paragraphs={[
          `Delete all data, in Settings, removes everything that Tidemark stores. Records in ${storeName} can be removed in that app.`,
        ]}
      />
    </StackPage>
  );
}
