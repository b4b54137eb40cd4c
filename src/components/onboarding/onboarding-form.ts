import { z } from 'zod';

import { profileSchema } from '@/db/schemas';
import type { IsoDate } from '@/domain/dates';
import type { CycleDefaults } from '@/domain/models';
import type { OnboardingAnswers } from '@/store/onboarding';

export interface OnboardingValues extends CycleDefaults {
  lastPeriodStart: IsoDate | null;
}

export function createOnboardingSchema(
  currentDate: IsoDate,
): z.ZodType<OnboardingAnswers, OnboardingValues> {
  const pastDateSchema = z.iso
    .date({ error: 'Choose the day your last period started.' })
    .refine((date) => date <= currentDate, { error: "That date hasn't happened yet." });

  return profileSchema
    .pick({ typicalCycleLen: true, typicalPeriodLen: true, irregular: true })
    .extend({ lastPeriodStart: z.string().nullable().pipe(pastDateSchema) });
}
