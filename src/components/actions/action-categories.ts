import type { IconName } from '@/components/ui/Icon';
import type { ActionCategory } from '@/domain/models';

export const CATEGORY_APPEARANCES: Record<ActionCategory, { label: string; icon: IconName }> = {
  work: { label: 'Work', icon: 'briefcase-outline' },
  movement: { label: 'Movement', icon: 'walk-outline' },
  nutrition: { label: 'Nutrition', icon: 'nutrition-outline' },
  recovery: { label: 'Recovery', icon: 'leaf-outline' },
};
