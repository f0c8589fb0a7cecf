import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../domain/plane';
import { MEGABYTE } from '../domain/units';
import { inputsOf, type Layer, type Pass } from './layer';
import { CHANNELS } from './raster';
import { contains } from './regions';

const MOST_BYTES = 48 * MEGABYTE;
const MOST_PIECES = 256;
/** What so many of the latest renders used stays whatever its size, or a tablet would thrash. */
const RECENT_RENDERS = 3;

/** Part of a layer, as a raster image. */
export interface Piece {
  readonly image: SkImage;
  readonly region: Rect;
}

interface Identity {
  /** What the layer is for. It stays the same all through a drag. */
  readonly role: string;
  /** All else that its pixels depend on. */
  readonly content: string;
}

const serials = new WeakMap<object, number>();
let lastSerial = 0;

/** Tells objects apart without keeping them alive. */
export function serialOf(thing: object): string {
  const serial = serials.get(thing) ?? ++lastSerial;
  serials.set(thing, serial);
  return String(serial);
}

function identityOfPass(pass: Pass): Identity {
  const { steps, blur } = pass;
  const inputs = inputsOf(pass);
  const below = inputs.map((input) => identityOf(input.layer));
  const numbers = [blur, steps.map((step) => step.uniforms), inputs.map((input) => input.matrix)];
  return {
    role: `${steps.map((step) => step.name).join()}(${below.map(({ role }) => role).join()})`,
    content: `${JSON.stringify(numbers)}(${below.map(({ content }) => content).join()})`,
  };
}

function describe(layer: Layer): Identity {
  if (layer.kind === 'pass') return identityOfPass(layer);
  if (layer.kind === 'bitmap') return { role: 'bitmap', content: serialOf(layer.image) };
  return { role: layer.name, content: layer.key };
}

const identities = new WeakMap<Layer, Identity>();

function identityOf(layer: Layer): Identity {
  const known = identities.get(layer);
  if (known) return known;
  const { role, content } = describe(layer);
  const identity = { role: `${layer.size.width}×${layer.size.height} ${role}`, content };
  identities.set(layer, identity);
  return identity;
}

/**
 * Keeps the latest piece for each role, so that a drag replaces its own pieces and pushes out no
 * others. Past its budget, the least recently used go first.
 */
export class LayerCache {
  private readonly pieces = new Map<string, Piece & Identity & { usedIn: number }>();
  private bytes = 0;
  private renders = 0;

  startRender(): void {
    this.renders++;
  }

  /** The image is lent until the next call. A shader made from it keeps its pixels alive. */
  pieceOf(layer: Layer, region: Rect, make: () => SkImage): Piece {
    const { role, content } = identityOf(layer);
    const kept = this.pieces.get(role);
    if (kept?.content === content && contains(kept.region, region)) {
      this.pieces.delete(role);
      this.pieces.set(role, { ...kept, usedIn: this.renders });
      return kept;
    }
    const piece = { role, content, region, image: make(), usedIn: this.renders };
    this.drop(role);
    this.bytes += bytesOf(region);
    for (const oldest of this.pieces.values()) {
      const fits = this.bytes <= MOST_BYTES && this.pieces.size < MOST_PIECES;
      if (fits || oldest.usedIn > this.renders - RECENT_RENDERS) break;
      this.drop(oldest.role);
    }
    this.pieces.set(role, piece);
    return piece;
  }

  clear(): void {
    for (const role of this.pieces.keys()) this.drop(role);
  }

  private drop(role: string): void {
    const piece = this.pieces.get(role);
    if (!piece) return;
    this.pieces.delete(role);
    this.bytes -= bytesOf(piece.region);
    piece.image.dispose();
  }
}

const bytesOf = (region: Rect): number => region.width * region.height * CHANNELS;
