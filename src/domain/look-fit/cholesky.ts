function dot(a: Float64Array, b: Float64Array, length: number): number {
  let sum = 0;
  for (let index = 0; index < length; index++) sum += a[index] * b[index];
  return sum;
}

/**
 * Factors a positive definite matrix, given its lower triangle, and returns the solver of
 * `matrix · x = right`. ml-matrix calls a method for each entry, which is far slower on Hermes.
 */
export function choleskySolver(
  size: number,
  entryAt: (row: number, column: number) => number,
): (right: readonly number[]) => Float64Array {
  const lower = Array.from({ length: size }, (_, row) => new Float64Array(row + 1));
  lower.forEach((entries, row) => {
    for (let column = 0; column <= row; column++) {
      const rest = entryAt(row, column) - dot(entries, lower[column], column);
      entries[column] = column === row ? Math.sqrt(rest) : rest / lower[column][column];
    }
  });

  return (right) => {
    const x = Float64Array.from(right);
    for (let row = 0; row < size; row++)
      x[row] = (x[row] - dot(lower[row], x, row)) / lower[row][row];
    for (let row = size - 1; row >= 0; row--) {
      x[row] /= lower[row][row];
      for (let column = 0; column < row; column++) x[column] -= lower[row][column] * x[row];
    }
    return x;
  };
}
