import { Refusal } from '../../domain/refusal';
import { joinBytes } from '../binary';

const [OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT, COMMA, QUOTE, BACKSLASH] =
  new TextEncoder().encode('[]{},"\\');
/** White space, and the bytes of a byte-order mark. */
const BLANKS = new Set(new TextEncoder().encode(' \t\r\n\uFEFF'));

export class UnreadableBackup extends Refusal {
  constructor(detail: string) {
    super('Backup cannot be read', detail);
  }
}

/** Finds where the elements of a JSON array end, without parsing them. */
class ArraySplitter {
  private depth = 0;
  private isClosed = false;
  private isInString = false;
  private isEscaped = false;
  private parts: Uint8Array[] = [];
  /** Where the open element starts in the current piece; null between elements. */
  private start: number | null = null;

  *push(piece: Uint8Array): Generator<Uint8Array> {
    for (let at = 0; at < piece.length; at++) {
      if (this.isInString) at = this.skipString(piece, at);
      else if (this.endsElement(piece[at], at) && this.start !== null) {
        const element = joinBytes(...this.parts, piece.subarray(this.start, at));
        this.parts = [];
        this.start = null;
        yield element;
      }
    }
    if (this.start === null) return;
    this.parts.push(piece.subarray(this.start));
    this.start = 0;
  }

  end(): void {
    if (!this.isClosed) throw new UnreadableBackup('The file in the cloud is cut short.');
  }

  private endsElement(byte: number, at: number): boolean {
    if (this.start === null && BLANKS.has(byte)) return false;
    if (this.depth === 0) {
      if (this.isClosed || byte !== OPEN_ARRAY) {
        throw new UnreadableBackup('The file in the cloud is not a list of presets.');
      }
      this.depth = 1;
      return false;
    }
    if (this.depth === 1 && byte === COMMA) return true;
    if (this.depth === 1 && byte === CLOSE_ARRAY) {
      this.depth = 0;
      this.isClosed = true;
      return true;
    }
    this.start ??= at;
    if (byte === QUOTE) this.isInString = true;
    else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT) this.depth += 1;
    else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) this.depth -= 1;
    return false;
  }

  /** Leaps to the next quote: nearly all of a backup is base64, too long for a loop on Hermes. */
  private skipString(piece: Uint8Array, from: number): number {
    const quote = piece.indexOf(QUOTE, from);
    const stop = quote < 0 ? piece.length : quote;
    let backslashes = 0;
    while (stop - backslashes > from && piece[stop - backslashes - 1] === BACKSLASH) backslashes++;
    if (stop - backslashes === from && this.isEscaped) backslashes++;
    const escapesNext = backslashes % 2 === 1;
    this.isEscaped = quote < 0 && escapesNext;
    this.isInString = quote < 0 || escapesNext;
    return stop;
  }
}

/** The bytes of each element of a JSON array that is too large to hold as one string. */
export async function* splitJsonArray(
  pieces: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const splitter = new ArraySplitter();
  for await (const piece of pieces) yield* splitter.push(piece);
  splitter.end();
}

/** Each element comes in pieces of its own. */
export async function* joinJsonArray(
  elements: AsyncIterable<Iterable<Uint8Array>>,
): AsyncGenerator<Uint8Array> {
  let isFirst = true;
  yield Uint8Array.of(OPEN_ARRAY);
  for await (const element of elements) {
    if (!isFirst) yield Uint8Array.of(COMMA);
    isFirst = false;
    yield* element;
  }
  yield Uint8Array.of(CLOSE_ARRAY);
}
