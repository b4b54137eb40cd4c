import type { Confidence, Dimension, Flow, HealthStoreName, Phase } from '@/domain/models';

export const PHASE_LABELS: Record<Phase, string> = {
  menstrual: 'Menstrual',
  follicular: 'Follicular',
  ovulatory: 'Ovulatory',
  luteal: 'Luteal',
};

export const DIMENSION_LABELS: Record<Dimension, string> = {
  focus: 'Focus',
  decision: 'Decision',
  creativity: 'Creativity',
  resilience: 'Resilience',
  communication: 'Communication',
};

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  low: 'Low confidence',
  medium: 'Medium confidence',
  high: 'High confidence',
};

export const FLOW_LABELS: Record<Flow, string> = {
  none: 'None',
  spotting: 'Spotting',
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};

export const HEALTH_STORE_LABELS: Record<HealthStoreName, string> = {
  healthkit: 'Apple Health',
  health_connect: 'Health Connect',
};

export const HRV_EXPLANATION =
  'Heart rate variability (HRV) is the small change in timing between your heartbeats. It tends to be higher when you are rested, and it only means something compared with your own usual range.';
