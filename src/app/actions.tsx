import { Fragment, type ReactElement } from 'react';

import { CATEGORY_APPEARANCES } from '@/components/actions/action-categories';
import { ActionCard } from '@/components/actions/ActionCard';
import { DismissedAction } from '@/components/actions/DismissedAction';
import { NoActionsCard } from '@/components/actions/NoActionsCard';
import { NoEstimateCard } from '@/components/cycle/NoEstimateCard';
import { CloseButton } from '@/components/ui/CloseButton';
import { PageHeading } from '@/components/ui/PageHeading';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackPage } from '@/components/ui/StackPage';
import type { DailyAction } from '@/domain/actions';
import { ACTION_CATEGORIES } from '@/domain/models';
import { useAppSelector } from '@/hooks/use-store';
import { selectDailyActions } from '@/store/actions';

export default function ActionsScreen(): ReactElement {
  const actions = useAppSelector(selectDailyActions);

  return (
    <StackPage>
      <PageHeading overline="Three for today" title="Actions" accessory={<CloseButton />} />
      {!actions && <NoEstimateCard />}
      {actions?.picks.length === 0 && <NoActionsCard />}
      {actions &&
        ACTION_CATEGORIES.map((category) => {
          const isInCategory = ({ template }: DailyAction): boolean =>
            template.category === category;
          const picks = actions.picks.filter(isInCategory);
          const dismissed = actions.dismissed.filter(isInCategory);
          if (picks.length + dismissed.length === 0) return null;
          return (
            <Fragment key={category}>
              <SectionHeading title={CATEGORY_APPEARANCES[category].label} />
              {picks.map((action) => (
                <ActionCard key={action.template.id} action={action} phase={actions.phase} />
              ))}
              {dismissed.map(({ template }) => (
                <DismissedAction key={template.id} template={template} />
              ))}
            </Fragment>
          );
        })}
    </StackPage>
  );
}
