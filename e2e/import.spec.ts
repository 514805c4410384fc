import { expect, openApp, pressButton, test } from './support/app';
import { createFolder, fillField, pressDialogButton } from './support/cargoSteps';
import { chooseFile, copyToClipboard } from './support/importSteps';

/** The light theme's danger color. */
const RED = 'rgb(185, 28, 28)';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createFolder(page, 'Rotterdam export');
});

test('acceptance 11: a CSV row of weight "abc" is red and only the valid rows are added', async ({
  page,
}) => {
  const content = [
    'Name,Length (mm),Width (mm),Height (mm),Weight (kg),Qty',
    'Kitchen cartons,600,400,400,14.5,40',
    'Floor lamps,300,300,1600,abc,6',
    'Tile crates,800,600,600,62,24',
  ].join('\n');
  await pressButton(page, 'Add cargo');
  await chooseFile(page, () => pressButton(page, /^CSV/), { name: 'list.csv', content });
  await expect(page.getByText('Weight “abc” is not a number')).toHaveCSS('color', RED);

  await pressButton(page, 'Import 2 rows');
  await expect(page.getByText('1 row was left out: row 3.')).toBeVisible();
  await pressDialogButton(page, 'OK');
  await expect(page.getByRole('button', { name: /^Kitchen cartons, 40 units/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Tile crates, 24 units/ })).toBeVisible();
  await expect(page.getByText('Floor lamps')).toHaveCount(0);
});

test('a pasted table is imported with the chosen unit, a correction and its stop names', async ({
  page,
}) => {
  const lines = [
    'Name\tL\tW\tH\tkg\tQty\tDestination',
    'Kitchen cartons\t60\t40\t40\t14,5\t40\tHarbour Street',
    'Floor lamps\t30\t30\t160\t?\t6\tMill Road',
  ];
  await copyToClipboard(page, lines.join('\n'));
  await pressButton(page, 'Add cargo');
  await pressButton(page, /^Paste/);
  await page.getByRole('radio', { name: 'cm', exact: true }).click();
  await pressButton(page, 'Confirm units');

  await pressButton(page, /^Row 3, Floor lamps/);
  await fillField(page, 'Weight (kg)', 4);
  await pressDialogButton(page, 'Apply');
  await pressButton(page, 'Import 2 rows');
  await expect(
    page.getByRole('button', { name: /^Floor lamps, 6 units, 300 × 300 × 1,600\smm · 4\skg/ }),
  ).toBeVisible();
  await expect(page.getByText('Mill Road')).toBeVisible();
});
