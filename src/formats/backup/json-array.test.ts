import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinJsonArray, splitJsonArray, UnreadableBackup } from './json-array';

function inPieces(json: string, size: number) {
  const bytes = Buffer.from(json);
  const count = Math.ceil(bytes.length / size);
  return Readable.from(
    Array.from({ length: count }, (_, index) => bytes.subarray(index * size, (index + 1) * size)),
  );
}

async function elementsOf(json: string, size = 3) {
  const elements: string[] = [];
  for await (const bytes of splitJsonArray(inPieces(json, size))) {
    elements.push(Buffer.from(bytes).toString());
  }
  return elements;
}

const awkwardText = fc.string({ unit: fc.constantFrom(...'\\\\\\""[]{},é ') });
const element = fc.oneof(fc.jsonValue(), awkwardText, fc.dictionary(awkwardText, awkwardText));

test('any array splits into its elements, wherever its pieces end', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(element), fc.integer({ min: 1, max: 9 }), async (array, size) => {
      const expected = array.map((each) => JSON.stringify(each));
      expect(await elementsOf(JSON.stringify(array), size)).toEqual(expected);
    }),
    { numRuns: 300 },
  );
});

test('a byte-order mark and indentation are passed over', async () => {
  expect(await elementsOf('\uFEFF [\n {"a": 1},\r\n\t{ }]\n')).toEqual(['{"a": 1}', '{ }']);
});

test.each(['[]', '[{"a":[1,2]},"b",3]'])('%s is joined as it was split', async (json) => {
  const elements = (await elementsOf(json)).map((element) => [Buffer.from(element)]);
  expect(await text(joinJsonArray(Readable.from(elements)))).toBe(json);
});

test.each(['', '{}', '<html>', '[{"a":1},{"b":', '["a]', '[1}', '[1] [2]'])(
  '%j is unreadable, never empty',
  async (json) => {
    await expect(elementsOf(json)).rejects.toBeInstanceOf(UnreadableBackup);
  },
);
