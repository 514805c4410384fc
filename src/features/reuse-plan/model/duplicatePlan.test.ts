import { duplicatePlan } from './duplicatePlan';
import { buildPlanDocument } from '../../../../test/buildPlanDocument';
import { startStore } from '../../../../test/startStore';
import { selectSavedPlans } from '../../../entities/plan';

test('a long name is shortened between characters, not inside an emoji', async () => {
  const { dispatch, getState } = await startStore();
  await dispatch(duplicatePlan(buildPlanDocument({ name: '📦'.repeat(30) }), '(copy)'));
  expect(selectSavedPlans(getState())[0].name).toBe(`${'📦'.repeat(26)} (copy)`);
});
