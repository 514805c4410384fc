import { captureScreen, test } from './capture';
import { SAMPLES } from '../../dev/samples/samples';
import { routes } from '../../src/shared/navigation/routes';
import { buildCargoDraft } from '../../test/builders';
import { addSample, navigateTo, openApp, pressButton } from '../support/app';
import { fillField } from '../support/cargoSteps';

const LONG_NAME = 'Replacement hydraulic assemblies for the northern depot';

const LARGE_FOLDER = {
  name: LONG_NAME,
  stopNames: { 1: LONG_NAME },
  items: Array.from({ length: 3000 }, (_, index) =>
    buildCargoDraft({
      name: `${LONG_NAME} ${index + 1}`,
      qty: 1200,
      stop: 1 + (index % 20),
      uprightOnly: true,
      noTopLoad: true,
      maxStack: 3,
    }),
  ),
};

test('folders and pending cargo', async ({ page, t }) => {
  await openApp(page);
  await captureScreen(page, 'folders-empty');
  await pressButton(page, t('cargo.folders.create'));
  await fillField(page, t('common.name'), 'Showroom restock');
  await captureScreen(page, 'folders-create');
  await pressButton(page, t('cargo.folders.createAction'));
  await captureScreen(page, 'pending-empty');
  await pressButton(page, t('common.back'));

  const largeFolderId = await addSample(page, { folder: LARGE_FOLDER });
  const { folder } = SAMPLES['Five-stop route'];
  const folderId = await addSample(page, { folder });
  await captureScreen(page, 'folders');
  await pressButton(page, t('common.moreActionsFor', { name: folder.name }));
  await pressButton(page, t('cargo.folders.delete'));
  await captureScreen(page, 'folders-delete');
  await pressButton(page, t('common.cancel'));

  await navigateTo(page, routes.folder(largeFolderId));
  await captureScreen(page, 'pending-large');
  await pressButton(page, t('common.back'));
  await navigateTo(page, routes.folder(folderId));
  await captureScreen(page, 'pending');
  await pressButton(page, t('common.add'));
  await captureScreen(page, 'pending-add');
  await pressButton(page, t('common.close'));
  await page.getByRole('button', { name: /^Kitchen cartons/ }).click({ delay: 900 });
  await page.getByRole('checkbox', { name: /^Oil drums/ }).click();
  await captureScreen(page, 'pending-select');
  await pressButton(page, t('cargo.selection.move'));
  await captureScreen(page, 'pending-move');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await pressButton(page, t('cargo.editor.handling'));
  await captureScreen(page, 'pending-handling');
});

test('item editor and library', async ({ page, t }) => {
  await openApp(page);
  const folderId = await addSample(page, SAMPLES['Five-stop route']);
  await navigateTo(page, routes.library());
  await captureScreen(page, 'library-empty');
  await pressButton(page, t('common.back'));

  await navigateTo(page, routes.itemEditor({ folderId }));
  await captureScreen(page, 'item-new');
  await fillField(page, `${t('cargo.editor.length')} (mm)`, 25_000);
  await pressButton(page, t('cargo.editor.addToFolder'));
  await captureScreen(page, 'item-errors');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'item-unsaved');
  await pressButton(page, t('common.unsaved.discard'));

  await navigateTo(page, routes.folder(folderId));
  for (const name of ['Oil drums', 'Glass cabinet', 'Kitchen cartons']) {
    await pressButton(page, new RegExp(`^${name}`));
    await captureScreen(page, `item-${name.toLowerCase().replace(' ', '-')}`);
    await pressButton(page, t('cargo.editor.saveToLibrary'));
    await page.getByText(t('cargo.editor.savedToLibrary', { name })).waitFor();
    await pressButton(page, t('common.back'));
  }

  await navigateTo(page, routes.library());
  await captureScreen(page, 'library');
  await pressButton(page, t('common.moreActionsFor', { name: 'Oil drums' }));
  await pressButton(page, t('cargo.editor.addToFolder'));
  await captureScreen(page, 'library-folders');
  await pressButton(page, 'Tuesday north route');
  await captureScreen(page, 'library-add');
  await pressButton(page, new RegExp(`^${t('cargo.stop.label')}: `));
  await captureScreen(page, 'library-stop');
  await page.getByRole('radio', { name: 'Northgate store' }).click();
  await pressButton(page, t('cargo.editor.addToFolder'));
  await fillField(page, t('cargo.library.search'), 'pallet');
  await captureScreen(page, 'library-no-match');

  const measuredSize = { lengthMm: 1204, widthMm: 798, heightMm: 615 };
  await navigateTo(page, routes.itemEditor({ folderId, ...measuredSize }));
  await captureScreen(page, 'item-measured');
  await page.getByRole('textbox', { name: t('cargo.editor.maxStack') }).focus();
  await captureScreen(page, 'item-handling');
});

test('last result', async ({ page, t }) => {
  await openApp(page);
  const folderId = await addSample(page, SAMPLES['Five-stop route']);
  await navigateTo(page, routes.folder(folderId));
  await pressButton(page, t('cargo.pending.plan'));
  await pressButton(page, t('planSetup.calculate'));
  await page.waitForURL(/\/plan\//);
  await navigateTo(page, routes.folder(folderId));
  await captureScreen(page, 'pending-last-result');
});
