import type { Refusal } from '../../domain/refusal';
import { quote, unsupportedLut, withCommas } from '../refusals';

const LINE_FEED = 10;
const RETURN = 13;
const NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
/** No keyword line or row comes near this; past it, a line can only be a comment. */
const LONGEST_LINE = 1024;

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
  scan(takeKeyword: (words: string[]) => boolean): void {
    for (this.readPlainRows(); this.position < this.bytes.length; this.readPlainRows()) {
      const words = this.readLine().split('#')[0].match(/\S+/g);
      if (words && !takeKeyword(words)) this.addRow(words);
    }
  }

  /**
   * Reads rows of three plain decimals straight from the bytes, up to the first line of any other
   * kind. Hermes has no JIT, so this loop makes no string, calls nothing and reads only locals:
   * 48…57 are the digits, 46 the point, 45 the minus, 32 and 9 blanks, 13 and 10 the line's end.
   */
  private readPlainRows(): void {
    const { bytes, values } = this;
    let rowStart = this.position;
    let kept = this.rows * 3;
    rows: for (;;) {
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
        if (byte > 32 || digits > 1e30) break rows;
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
    this.lineNumber++;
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
