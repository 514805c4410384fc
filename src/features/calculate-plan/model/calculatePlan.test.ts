import { calculatePlan } from './calculatePlan';
import { buildCargoItem, buildFolder } from '../../../../test/builders';
import { buildPlanInput } from '../../../../test/buildPlanInput';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { fakePackingEngine } from '../../../../test/fakes/fakePackingEngine';
import { startStore } from '../../../../test/startStore';
import { saveCargo, selectFolderItems } from '../../../entities/cargo';
import { consumeTrial, storePurchase } from '../../../entities/entitlement';
import { loadPlanDocument, selectLastResult } from '../../../entities/plan';
import { getAllowedVehicles, selectVehicleChoice } from '../../../entities/vehicle';
import { restorePlan } from '../../reuse-plan/model/restorePlan';

const folder = buildFolder();

async function startApp({ trialsUsed = 0, ...serviceOverrides } = {}) {
  const store = await startStore(createFakeServices(serviceOverrides));
  await store.dispatch(saveCargo({ folder }));
  for (let index = 0; index < trialsUsed; index++) await store.dispatch(consumeTrial(`${index}`));
  return {
    ...store,
    runCalculation: (input = buildPlanInput(), signal = new AbortController().signal) =>
      store.dispatch(calculatePlan(input, { signal, onProgress: () => undefined })),
    getTrialsUsed: () => store.getState().entitlement.usage.trialsUsed,
    getLastResult: () => selectLastResult(store.getState(), folder.id),
  };
}

const failingEngine = { calculate: () => Promise.reject(new Error('engine failure')) };

describe('a finished calculation', () => {
  test("becomes the folder's last result, also after a restart", async () => {
    const app = await startApp();
    const outcome = await app.runCalculation();
    const restarted = await startStore(app.services);
    const planId = selectLastResult(restarted.getState(), folder.id)?.id;
    expect(outcome).toEqual({ status: 'done', planId });
  });

  test('uses one trial', async () => {
    const app = await startApp();
    await app.runCalculation();
    expect(app.getTrialsUsed()).toBe(1);
  });

  test('uses one trial when it is partial', async () => {
    const app = await startApp();
    const outcome = await app.runCalculation(
      buildPlanInput({ items: [buildCargoItem({ qty: 99 })] }),
    );
    expect([outcome.status, app.getTrialsUsed()]).toEqual(['partial', 1]);
  });

  test('is stored but free when nothing could be loaded', async () => {
    const app = await startApp();
    await app.runCalculation(buildPlanInput({ items: [buildCargoItem({ lengthMm: 9000 })] }));
    expect([app.getLastResult()?.unplacedUnitCount, app.getTrialsUsed()]).toEqual([10, 0]);
  });

  test('uses one trial when it is started twice at once', async () => {
    const app = await startApp();
    await Promise.all([app.runCalculation(), app.runCalculation()]);
    expect(app.getTrialsUsed()).toBe(1);
  });

  test('uses no trial with Pro', async () => {
    const app = await startApp();
    await app.dispatch(storePurchase('receipt'));
    await app.runCalculation();
    expect(app.getTrialsUsed()).toBe(0);
  });

  test('is free to repeat after a restart', async () => {
    const app = await startApp();
    await app.runCalculation();
    const restarted = await startApp(app.services);
    await restarted.runCalculation();
    expect(restarted.getTrialsUsed()).toBe(1);
  });
});

describe('with all trials used', () => {
  test('a new input neither runs the engine nor creates a plan', async () => {
    const calculate = jest.fn();
    const app = await startApp({ trialsUsed: 5, packingEngine: { calculate } });
    expect(await app.runCalculation()).toEqual({ status: 'quota-exceeded' });
    expect(calculate).not.toHaveBeenCalled();
    expect(app.getLastResult()).toBeUndefined();
  });

  test('a new input is calculated with Pro', async () => {
    const app = await startApp({ trialsUsed: 5 });
    await app.dispatch(storePurchase('receipt'));
    expect(await app.runCalculation()).toMatchObject({ status: 'done' });
  });

  test('an earlier input with a renamed item gives a plan with the new name', async () => {
    const app = await startApp({ trialsUsed: 4 });
    await app.runCalculation();
    await app.runCalculation(buildPlanInput({ items: [buildCargoItem({ name: 'Books' })] }));
    expect(app.getState().plan.cachedDocument?.placements[0].itemName).toBe('Books');
  });

  test('a restored plan is calculated again, even if its vehicle was deleted', async () => {
    const app = await startApp({ trialsUsed: 4 });
    await app.runCalculation();
    const document = await app.dispatch(loadPlanDocument(app.getLastResult()!.id));
    const emptyFleet = { ownVehicles: [], marketVehicles: [] };
    const restoredFolder = await app.dispatch(restorePlan(document!, emptyFleet));
    const choice = selectVehicleChoice(app.getState(), restoredFolder.id);
    const restoredInput = buildPlanInput({
      folder: restoredFolder,
      items: selectFolderItems(app.getState(), restoredFolder.id),
      allowedVehicles: getAllowedVehicles(emptyFleet, choice),
    });
    expect(await app.runCalculation(restoredInput)).toMatchObject({ status: 'done' });
  });
});

describe('an unfinished calculation', () => {
  test('is free when the engine fails', async () => {
    const app = await startApp({ packingEngine: failingEngine });
    expect(await app.runCalculation()).toEqual({ status: 'failed', cause: 'engine' });
    expect(app.getTrialsUsed()).toBe(0);
  });

  test('keeps the previous result when the engine fails', async () => {
    const app = await startApp();
    await app.runCalculation();
    const restarted = await startApp({ ...app.services, packingEngine: failingEngine });
    await restarted.runCalculation();
    expect(restarted.getLastResult()?.id).toBe(app.getLastResult()?.id);
  });

  test('is free when it is cancelled', async () => {
    const calculate = async () => ({ status: 'cancelled' });
    const app = await startApp({ packingEngine: { calculate } });
    expect(await app.runCalculation()).toEqual({ status: 'cancelled' });
    expect(app.getTrialsUsed()).toBe(0);
  });

  test('discards a result that arrives after Cancel', async () => {
    const controller = new AbortController();
    const calculate: typeof fakePackingEngine.calculate = (request, options) => {
      controller.abort();
      return fakePackingEngine.calculate(request, options);
    };
    const app = await startApp({ packingEngine: { calculate } });
    await app.runCalculation(buildPlanInput(), controller.signal);
    expect([app.getLastResult(), app.getTrialsUsed()]).toEqual([undefined, 0]);
  });

  test('is free when the plan cannot be written', async () => {
    const app = await startApp();
    jest.spyOn(app.services.database, 'transact').mockRejectedValue(new Error('disk full'));
    expect(await app.runCalculation()).toEqual({ status: 'failed', cause: 'storage' });
    expect(app.getTrialsUsed()).toBe(0);
  });
});

test('the plan is delivered free when the trial counter cannot be written', async () => {
  const app = await startApp();
  jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
  const outcome = await app.runCalculation();
  expect([outcome.status, app.getTrialsUsed()]).toEqual(['done', 0]);
});
