export { computePatterns } from './compute-patterns';
export { getPatternRange, PATTERN_CYCLE_COUNT } from './pattern-cycles';
export { findPatternNotes, type PatternNote } from './pattern-notes';
export { MIN_VALUES_PER_CYCLE } from './phase-pattern';
export * from './types';
