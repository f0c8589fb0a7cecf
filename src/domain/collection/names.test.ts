import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameGiver, nameLength, nameProblem } from './names';

test('a clash adds (2), and further clashes count on', () => {
  const give = nameGiver(['Warm Dusk']);
  expect(['Warm Dusk', 'warm dusk', 'Warm Dusk (2)', 'Cool Dawn'].map(give)).toEqual([
    'Warm Dusk (2)',
    'warm dusk (3)',
    'Warm Dusk (4)',
    'Cool Dawn',
  ]);
});

test('a year in brackets is not taken for a count', () => {
  expect(nameGiver(['Summer (2019)'])('Summer (2019)')).toBe('Summer (2019) (2)');
});

test('a long name is cut to 40 characters, suffix included, without splitting an emoji', () => {
  const give = nameGiver([]);
  expect(give('🌅'.repeat(50))).toBe('🌅'.repeat(40));
  expect(give('🌅'.repeat(50))).toBe(`${'🌅'.repeat(36)} (2)`);
});

test('a name stays on one line and is never empty', () => {
  expect([' a\r\nb\0 ', ' \n'].map(nameGiver([]))).toEqual(['a b', 'Untitled']);
});

test('any names come out different from one another and within the limit', () => {
  const name = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 60 }), fc.constant('a (2)'));
  fc.assert(
    fc.property(fc.array(name), (wanted) => {
      const given = [...wanted, ...wanted].map(nameGiver([]));
      expect(new Set(given).size).toBe(given.length);
      expect(given.filter((each) => nameLength(each) > 40 || each === '')).toEqual([]);
    }),
  );
});

test('a typed name needs 1 to 40 characters', () => {
  expect(['  ', 'a', 'é'.repeat(40), 'a'.repeat(41)].map(nameProblem)).toEqual([
    'Enter a name',
    null,
    null,
    'Use 40 characters or fewer',
  ]);
});
