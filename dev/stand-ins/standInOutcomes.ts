/** What the dev panel offers for each stand-in. The first value is the default. */
export const OUTCOME_OPTIONS = {
  store: ['available', 'slow', 'unavailable', 'failed'],
  purchase: ['owned', 'cancelled', 'failed', 'pending', 'unavailable'],
  restore: ['not-owned', 'owned', 'cancelled', 'failed', 'unavailable'],
  purchaseAtLaunch: ['not-owned', 'owned'],
  arSupport: ['supported', 'unsupported'],
  arScene: ['box', 'few-points', 'no-floor', 'tracking-lost', 'failed'],
  cameraPermission: ['granted', 'undetermined', 'denied'],
  documentScan: ['table', 'slow', 'no-table', 'failed'],
} as const;

export type OutcomeName = keyof typeof OUTCOME_OPTIONS;

export type Outcomes = { [Name in OutcomeName]: (typeof OUTCOME_OPTIONS)[Name][number] };

export const OUTCOMES_STORAGE_KEY = 'dev.outcomes';

export const DEFAULT_OUTCOMES = Object.fromEntries(
  Object.entries(OUTCOME_OPTIONS).map(([name, options]) => [name, options[0]]),
) as Outcomes;
