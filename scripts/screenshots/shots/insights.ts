import type { Shot } from '../shot';

export const INSIGHTS_SHOTS: Shot[] = [];
