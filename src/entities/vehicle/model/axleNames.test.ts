import { getAxleNames } from './axleNames';
import { buildOwnCopy, buildVehicle } from '../../../../test/builders';
import { createTranslator } from '../../../shared/i18n/translator';

const { t } = createTranslator('en');

test('a rigid truck has a front and a rear axle', () => {
  expect(getAxleNames(buildVehicle(), t)).toEqual(['Front axle', 'Rear axle']);
});

test('a semi-trailer has drive and trailer axles', () => {
  expect(getAxleNames(buildOwnCopy('trailer'), t)).toEqual([
    'Front axle',
    'Drive axle',
    'Trailer axle 1',
    'Trailer axle 2',
    'Trailer axle 3',
  ]);
});

test('axles are numbered from the front, whatever their order in the list', () => {
  const axles = [{ posMm: 6300 }, { posMm: -700 }, { posMm: 5000 }];
  expect(getAxleNames({ axles, kingpinPosMm: null }, t)).toEqual([
    'Rear axle 2',
    'Front axle',
    'Rear axle 1',
  ]);
});
