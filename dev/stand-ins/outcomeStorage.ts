import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_OUTCOMES, OUTCOMES_STORAGE_KEY, type Outcomes } from './standInOutcomes';

export async function readOutcomes(): Promise<Outcomes> {
  const json = await AsyncStorage.getItem(OUTCOMES_STORAGE_KEY);
  return { ...DEFAULT_OUTCOMES, ...JSON.parse(json ?? '{}') };
}

export function writeOutcomes(outcomes: Outcomes): Promise<void> {
  return AsyncStorage.setItem(OUTCOMES_STORAGE_KEY, JSON.stringify(outcomes));
}
