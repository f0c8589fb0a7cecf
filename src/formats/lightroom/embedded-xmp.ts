import { load } from 'exifreader';
import { invalidPreset } from '../refusals';
import type { Settings } from './settings';
import { readXmp } from './xmp';

/** A JPEG whose metadata outgrows one segment keeps its settings in a second, extended packet. */
function packetsIn(photo: Uint8Array): string[] {
  const packets: string[] = [];
  // exifreader finds the packets and hands each to its XML parser, which here only collects them.
  const domParser = { parseFromString: (xml: string): number => packets.push(xml) };
  try {
    load(photo, { expanded: true, includeTags: { xmp: true }, domParser });
  } catch {
    throw invalidPreset('The photo is damaged, or it was cut short');
  }
  // As neither packet seemed to parse, it then offers the two joined.
  return packets.slice(0, 2);
}

/** The settings that Lightroom writes into a DNG or an exported JPEG. */
export const readEmbeddedXmp = (photo: Uint8Array): Settings =>
  new Map(packetsIn(photo).flatMap((packet) => [...readXmp(packet)]));
