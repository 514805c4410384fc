import type { Page } from '@playwright/test';

import { captureScreen, test } from './capture';
import { routes } from '../../src/shared/navigation/routes';
import { addSample, navigateTo, openApp, pressButton } from '../support/app';
import { chooseFile, copyToClipboard } from '../support/importSteps';

const PACKING_LIST = `Packing list 0042
Description,Size (cm),G.W./ctn (kg),Ctns,Drop
Kitchen cartons,60x40x40,14,40,Harbour Street
Glass cabinet,90x45x180,58,4,Harbour Street
Floor lamps,30x30x160,abc,6,Mill Road
Oil drums,Ø58.5x88,180,12,Mill Road
Flat-pack desks with height-adjustable frames and cable trays,120x60x20,26,30,Northgate
Chair cartons,60x60x50,19,40,Northgate
Tile crates,80x60x60,62,24,Lakeside
Grout boxes,40x30x30,12,36,Lakeside`;

const FILES = {
  mismatch: `${PACKING_LIST}\nTotal,,6460,192,`,
  units: 'Name,L,W,H,Weight,Qty\nKitchen cartons,60,40,40,14,40\nTile crates,80,60,60,62,24',
  ambiguous:
    'Name;Size (cm);Weight (kg);Qty\nKitchen cartons;60x40x40;14;40\nTile crates;120x80x65;1.250;3',
  quantity:
    'Name,Cartons,Pallets,Pallet size (cm),kg/pallet\nPumps,80,2,120x80x100,300\nValves,96,4,120x80x90,410',
  basis:
    'Name,Size (cm),G.W. (kg),Ctns\nKitchen cartons,60x40x40,580,40\nChairs,60x60x50,190,10\nTotal,,770,50',
  'unknown-columns':
    'Nazwa;Ilość;Waga;Dł.;Szer.;Wys.\nKartony;40;14,5;60;40;30\nSkrzynie;3;320;80;60;65',
  'no-valid-rows':
    'Name,L (m),W (m),H (m),kg,Qty\nKitchen cartons,600,400,400,14,40\nTile crates,800,600,,62,24',
  binary: 'PK\x03\x04',
  oversize: 'x'.repeat(6_000_000),
};

async function openFolder(page: Page): Promise<string> {
  await openApp(page, { settings: { lengthUnit: 'cm' } });
  return addSample(page, { folder: { name: 'Tuesday north route', items: [] } });
}

function openFile(page: Page, folderId: string, content: string): Promise<void> {
  const openPicker = () => navigateTo(page, routes.importCargo(folderId, 'csv'));
  return chooseFile(page, openPicker, { name: 'packing-list.csv', content });
}

test('import preview', async ({ page, t }) => {
  const pressLast = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  await openFile(page, await openFolder(page), PACKING_LIST);
  await page.getByText('Kitchen cartons').waitFor();
  await captureScreen(page, 'import-preview');
  await pressButton(page, t('importCargo.columns.change'));
  await captureScreen(page, 'import-columns');
  await pressLast(new RegExp(`^${t('importCargo.field.weight')}, `));
  await captureScreen(page, 'import-column-picker');
  await page.getByRole('radio', { name: /^G\.W\./ }).click();
  await page.getByRole('radio', { name: /^G\.W\./ }).waitFor({ state: 'detached' });
  await pressLast(t('common.close'));
  await pressLast(/Floor lamps/);
  await captureScreen(page, 'import-row-invalid');
  await pressLast(t('common.close'));
  await pressLast(/Glass cabinet/);
  await captureScreen(page, 'import-row-valid');
  await pressLast(t('common.close'));
  await pressLast(t('importCargo.import', { count: 7 }));
  await captureScreen(page, 'import-done');
});

test('import states', async ({ page, t }) => {
  const folderId = await openFolder(page);
  for (const [name, content] of Object.entries(FILES)) {
    await openFile(page, folderId, content);
    await page.getByText('packing-list.csv').waitFor();
    await captureScreen(page, `import-${name}`);
    await pressButton(page, t('common.back'));
  }
  await copyToClipboard(page, ' ');
  await navigateTo(page, routes.importCargo(folderId, 'paste'));
  await captureScreen(page, 'import-empty-clipboard');
});
