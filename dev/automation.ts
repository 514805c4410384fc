import { router, type Href } from 'expo-router';

import { addSample } from './samples/addSample';
import { addSamplePlan } from './samples/addSamplePlan';
import type { Sample } from './samples/samples';
import type { Store } from '../src/store/createStore';

/** What Playwright flows call in the page to arrange data and skip navigation. */
export function createAutomation(dispatch: Store['dispatch']) {
  return {
    addSample: (sample: Sample) => dispatch(addSample(sample)),
    addPlan: (sample: Required<Sample>) => dispatch(addSamplePlan(sample)),
    navigate: (href: Href) => router.push(href),
  };
}

declare global {
  var stowlineAutomation: ReturnType<typeof createAutomation>;
}
