import { expect, test } from 'vitest';
import { choleskySolver } from './cholesky';

test('a system is solved from its lower triangle alone', () => {
  const lower = [[4], [12, 37], [-16, -43, 98]];
  const solve = choleskySolver(3, (row, column) => lower[row][column]);
  expect([...solve([-20, -43, 192])]).toEqual([1, 2, 3]);
});
