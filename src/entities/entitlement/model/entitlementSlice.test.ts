import { canUseArInput, getArInputsLeft, getTrialsLeft } from './entitlement';
import { consumeArInput, consumeTrial, selectEntitlement, storePurchase } from './entitlementSlice';
import { startStore } from '../../../../test/startStore';

test('counting one input twice at once uses one trial', async () => {
  const { dispatch, getState } = await startStore();
  await Promise.all([dispatch(consumeTrial('hash')), dispatch(consumeTrial('hash'))]);
  expect(getTrialsLeft(selectEntitlement(getState()))).toBe(4);
});

test('used trials stay used after a restart', async () => {
  const { dispatch, services } = await startStore();
  await dispatch(consumeTrial('hash'));
  expect(getTrialsLeft(selectEntitlement((await startStore(services)).getState()))).toBe(4);
});

test('the 20th AR input is the last free one', async () => {
  const { dispatch, getState } = await startStore();
  const availability = [];
  for (let count = 1; count <= 20; count++) {
    await dispatch(consumeArInput());
    availability.push(canUseArInput(selectEntitlement(getState())));
  }
  expect(availability.indexOf(false)).toBe(19);
});

test('Pro uses no AR input', async () => {
  const { dispatch, getState } = await startStore();
  await dispatch(storePurchase('receipt'));
  await dispatch(consumeArInput());
  expect(getArInputsLeft(selectEntitlement(getState()))).toBe(20);
});
