import type { Refusal } from '../../domain/refusal';
import { checkpoint, type Work } from '../../domain/work';
import { quote, unsupportedLut, withCommas } from '../refusals';

const [LINE_FEED, RETURN, PLUS, MINUS, ZERO, LETTER_E] = new TextEncoder().encode('\n\r+-0e');
const LOWER_CASE = 32;
const NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
/** No keyword line or row comes near this; past it, a line can only be a comment. */
const LONGEST_LINE = 1024;
/** Three times the largest LUT, which leaves room for blank lines between its rows. */
const MOST_LINES = 1_000_000;
/** About 15 ms of reading on Hermes. */
const BYTES_BETWEEN_PAUSES = 384 * 1024;

const EXPONENT_LENGTH = 4;
const POWERS_OF_TEN = Array.from({ length: 10 }, (_, exponent) => 10 ** exponent);

/** The factor of an exponent as C prints it, from `e-09` to `e+09`; null for anything else. */
function exponentAt(bytes: Uint8Array, at: number): number | null {
  const sign = bytes[at + 1];
  const digit = bytes[at + 3] - ZERO;
  const isShort = (bytes[at] | LOWER_CASE) === LETTER_E && bytes[at + 2] === ZERO;
  if (!(isShort && digit >= 0 && digit <= 9)) return null;
  if (sign === MINUS) return 1 / POWERS_OF_TEN[digit];
  return sign === PLUS ? POWERS_OF_TEN[digit] : null;
}

/** Reads a `.cube` file's rows into one array, and hands out the lines that are not rows. */
export class CubeScanner {
  /** Rows past the room that it was given are counted, but not kept. */
  readonly values: Float32Array;
  rows = 0;
  private readonly bytes: Uint8Array;
  private readonly decoder = new TextDecoder();
  private position = 0;
  private lineNumber = 0;

  constructor(bytes: Uint8Array, mostRows: number) {
    this.bytes = bytes;
    this.values = new Float32Array(Math.min(bytes.length, mostRows * 3));
  }

  /** `takeKeyword` gets the words of each line that is no row, and says whether it knew them. */
  async scan(takeKeyword: (words: string[]) => boolean, work: Work): Promise<void> {
    let pauseAt = BYTES_BETWEEN_PAUSES;
    while (this.position < this.bytes.length) {
      const words = this.readLine().split('#')[0].match(/\S+/g);
      if (words && !takeKeyword(words)) this.addRow(words);
      this.readPlainRows(pauseAt);
      if (this.position < pauseAt) continue;
      await checkpoint(work, pauseAt / this.bytes.length);
      pauseAt = this.position + BYTES_BETWEEN_PAUSES;
    }
  }

  /**
   * Reads rows of three plain decimals straight from the bytes, up to the first line of any other
   * kind. Hermes has no JIT, so this loop makes no string and looks up no constant by name:
   * 48…57 are the digits, 46 the point, 45 the minus, 32 and 9 blanks, 13 and 10 the line's end.
   */
  private readPlainRows(until: number): void {
    const { bytes, values } = this;
    let rowStart = this.position;
    let kept = this.rows * 3;
    rows: while (rowStart < until) {
      let at = rowStart;
      let byte = bytes[at];
      for (let channel = 0; channel < 3; channel++) {
        while (byte === 32 || byte === 9) byte = bytes[++at];
        let digits = 0;
        let divisor = 1;
        if (byte === 45) {
          divisor = -1;
          byte = bytes[++at];
        }
        if (!(byte >= 48 && byte <= 57)) break rows;
        for (; byte >= 48 && byte <= 57; byte = bytes[++at]) digits = digits * 10 + (byte - 48);
        if (byte === 46) {
          for (byte = bytes[++at]; byte >= 48 && byte <= 57; byte = bytes[++at]) {
            digits = digits * 10 + (byte - 48);
            divisor *= 10;
          }
        }
        if (byte > 32) {
          const power = exponentAt(bytes, at);
          if (power === null) break rows;
          divisor /= power;
          byte = bytes[(at += EXPONENT_LENGTH)];
        }
        if (byte > 32 || digits > 1e25) break rows;
        values[kept + channel] = digits / divisor;
      }
      while (byte === 32 || byte === 9) byte = bytes[++at];
      if (byte !== 10 && byte !== 13) break;
      rowStart = at + (byte === 13 && bytes[at + 1] === 10 ? 2 : 1);
      kept += 3;
    }
    this.lineNumber += kept / 3 - this.rows;
    this.rows = kept / 3;
    this.position = rowStart;
  }

  private readLine(): string {
    const { bytes, position: start } = this;
    let end = start;
    while (end < bytes.length && bytes[end] !== LINE_FEED && bytes[end] !== RETURN) end++;
    this.position = end + (bytes[end] === RETURN && bytes[end + 1] === LINE_FEED ? 2 : 1);
    if (++this.lineNumber > MOST_LINES) throw this.refuseLine('no LUT has this many lines');
    if (start === end) return '';
    return this.decoder.decode(bytes.subarray(start, Math.min(end, start + LONGEST_LINE)));
  }

  private addRow(words: readonly string[]): void {
    const row = this.numbersIn(words, 3);
    for (const [channel, value] of row.entries()) this.values[this.rows * 3 + channel] = value;
    this.rows++;
  }

  /** The words of the line being read, which must be `count` numbers. */
  numbersIn(words: readonly string[], count: number): number[] {
    const stray = words.find((word) => !NUMBER.test(word) || !isFinite(Math.fround(Number(word))));
    if (stray !== undefined) throw this.refuseLine(`${quote(stray)} is not a number`);
    if (words.length !== count) {
      throw this.refuseLine(
        `${count === 1 ? 'one value' : `${count} values`} expected, ${words.length} found`,
      );
    }
    return words.map(Number);
  }

  private refuseLine(cause: string): Refusal {
    return unsupportedLut(`Line ${withCommas(this.lineNumber)}: ${cause}`);
  }
}
