import { applyBillingResult } from './purchaseThunks';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { startStore } from '../../../../test/startStore';
import { selectIsPro } from '../../../entities/entitlement';

const owned = { status: 'owned', receipt: 'receipt-1' };

test('an owned purchase unlocks Pro for later launches', async () => {
  const { dispatch, services } = await startStore();
  await dispatch(applyBillingResult(owned));
  expect(selectIsPro((await startStore(services)).getState())).toBe(true);
});

test.each(['cancelled', 'failed', 'pending', 'unavailable', 'not-owned'])(
  'a %s result unlocks nothing',
  async (status) => {
    const { dispatch, getState } = await startStore();
    await dispatch(applyBillingResult({ status }));
    expect(selectIsPro(getState())).toBe(false);
  },
);

test('a store that no longer reports the purchase does not take Pro away', async () => {
  const { dispatch, getState } = await startStore();
  await dispatch(applyBillingResult(owned));
  await dispatch(applyBillingResult({ status: 'not-owned' }));
  expect(selectIsPro(getState())).toBe(true);
});

test('a stored purchase is finished with the store', async () => {
  const { dispatch, services } = await startStore();
  const finishPurchase = jest.spyOn(services.billing, 'finishPurchase');
  await dispatch(applyBillingResult(owned));
  expect(finishPurchase).toHaveBeenCalledWith('receipt-1');
});

test('a purchase that cannot be stored stays unfinished, so the store reports it again', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
  const finishPurchase = jest.spyOn(services.billing, 'finishPurchase');
  const { dispatch } = await startStore(services);
  expect(await dispatch(applyBillingResult(owned))).toBe('not-stored');
  expect(finishPurchase).not.toHaveBeenCalled();
});
