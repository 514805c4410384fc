import { getLastStop, getSuggestedStop, setStopName } from './stops';
import { buildCargoDraft } from '../../../../test/builders';

test('an empty name removes the name of that stop only', () => {
  expect(setStopName({ 1: 'Harbor', 2: 'Mill' }, 1, '')).toEqual({ 2: 'Mill' });
});

test('a named stop without cargo counts as the last stop', () => {
  expect(getLastStop([buildCargoDraft({ stop: 2 })], { 4: 'Airport' })).toBe(4);
});

test("a new item is suggested for the newest item's stop", () => {
  expect(getSuggestedStop([buildCargoDraft({ stop: 3 }), buildCargoDraft({ stop: 2 })])).toBe(2);
});
