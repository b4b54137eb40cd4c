import { DAILY_SHOTS } from './daily';
import { INSIGHTS_SHOTS } from './insights';
import { ONBOARDING_SHOTS } from './onboarding';
import { PLANNING_SHOTS } from './planning';
import { SETTINGS_SHOTS } from './settings';
import { TODAY_SHOTS } from './today';

export const SHOTS = [
  ...ONBOARDING_SHOTS,
  ...TODAY_SHOTS,
  ...PLANNING_SHOTS,
  ...DAILY_SHOTS,
  ...INSIGHTS_SHOTS,
  ...SETTINGS_SHOTS,
];
