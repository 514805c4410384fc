import { z } from 'zod';

export const MAX_TRIAL_COUNT = 5;
export const MAX_AR_INPUT_COUNT = 20;

export const usageSchema = z.object({
  version: z.literal(1),
  trialsUsed: z.int().min(0).max(MAX_TRIAL_COUNT),
  arInputsUsed: z.int().min(0).max(MAX_AR_INPUT_COUNT),
  usedHashes: z.array(z.string()),
});

export const purchaseSchema = z.object({ version: z.literal(1), purchaseReceipt: z.string() });

export type Usage = z.infer<typeof usageSchema>;

export type Entitlement = { isPro: boolean; purchaseReceipt: string | null; usage: Usage };

export type CalculationCharge = 'pro' | 'repeat' | 'trial' | 'quota-exceeded';

export function getTrialsLeft({ usage }: Entitlement): number {
  return MAX_TRIAL_COUNT - usage.trialsUsed;
}

export function getArInputsLeft({ usage }: Entitlement): number {
  return MAX_AR_INPUT_COUNT - usage.arInputsUsed;
}

export function canUseArInput(entitlement: Entitlement): boolean {
  return entitlement.isPro || getArInputsLeft(entitlement) > 0;
}

/** What calculating the input with `inputHash` would cost. */
export function getCalculationCharge(
  entitlement: Entitlement,
  inputHash: string,
): CalculationCharge {
  if (entitlement.isPro) return 'pro';
  if (entitlement.usage.usedHashes.includes(inputHash)) return 'repeat';
  return getTrialsLeft(entitlement) > 0 ? 'trial' : 'quota-exceeded';
}
