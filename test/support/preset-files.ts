import { strToU8, zipSync, type ZipOptions } from 'fflate';
import { identityGrid } from '../../src/domain/color/lut-grid';
import { defaultLimits, type Limits } from '../../src/domain/limits';
import { fileFromBytes } from '../../src/domain/readable-file';
import type { FileResult } from '../../src/formats/imported-preset';
import { readPresets } from '../../src/formats/read-presets';

type Content = string | Uint8Array;

export const bytesOf = (content: Content) =>
  typeof content === 'string' ? strToU8(content) : content;

export const identityRows = (size: number) => identityGrid(size).colors.map((row) => row.join(' '));

export const cubeText = (header = 'LUT_3D_SIZE 2', rows = identityRows(2)) =>
  `${header}\n${rows.join('\n')}\n`;

export const mypresetText = (fields: object = {}) =>
  JSON.stringify({ format: 'mypreset', version: 1, name: 'Dusk', recipe: {}, ...fields });

export const xmpText = (settings: Record<string, string | number>, elements = '') => `
<x:xmpmeta xmlns:x="adobe:ns:meta/">
 <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description rdf:about="" xmlns:crs="http://ns.adobe.com/camera-raw-settings/1.0/"
   ${Object.entries(settings)
     .map(([key, value]) => `crs:${key}="${value}"`)
     .join('\n   ')}>
   ${elements}
  </rdf:Description>
 </rdf:RDF>
</x:xmpmeta>`;

export const xmpList = (key: string, items: readonly string[]) =>
  `<crs:${key}><rdf:Seq>${items.map((item) => `<rdf:li>${item}</rdf:li>`).join('')}</rdf:Seq></crs:${key}>`;

export const xmpMask = xmpList('MaskGroupBasedCorrections', [
  '<rdf:Description crs:Name="Sky" crs:Exposure2012="-3" crs:LocalExposure2012="-0.5"/>',
]);

export const lrtemplateText = (settings: string, header = 'title = "Dusk", type = "Develop"') =>
  `s = {\n\t${header},\n\tvalue = { settings = { ${settings} } },\n\tversion = 0,\n}\n`;

/** A TIFF whose one tag, 700, is an XMP packet: all that matters of a DNG preset. */
export function dngWith(xmp: string) {
  const head = Buffer.from('49492a00080000000100bc020100000000001a00000000000000', 'hex');
  head.writeUInt32LE(Buffer.byteLength(xmp), 14);
  return Buffer.concat([head, Buffer.from(xmp)]);
}

function app1(...parts: Content[]) {
  const segment = Buffer.concat([Buffer.from('ffe10000', 'hex'), ...parts.map(bytesOf)]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return segment;
}

/** The metadata segments of a JPEG, with no picture after them. */
export function jpegWith(xmp: string, extendedXmp?: string) {
  const segments = [app1('http://ns.adobe.com/xap/1.0/\0', xmp)];
  if (extendedXmp) {
    const lengthAndOffset = Buffer.alloc(8);
    lengthAndOffset.writeUInt32BE(Buffer.byteLength(extendedXmp));
    segments.push(
      app1('http://ns.adobe.com/xmp/extension/\0', 'A'.repeat(32), lengthAndOffset, extendedXmp),
    );
  }
  return Buffer.concat([Buffer.from('ffd8', 'hex'), ...segments, Buffer.from('ffd9', 'hex')]);
}

export const zipOf = (files: Record<string, Content>, options?: ZipOptions) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([path, content]) => [path, bytesOf(content)])),
    options,
  );

export async function resultsOf(name: string, content: Content, limits: Partial<Limits> = {}) {
  const results: FileResult[] = [];
  const file = fileFromBytes(name, bytesOf(content));
  for await (const result of readPresets(file, { ...defaultLimits, ...limits }))
    results.push(result);
  return results;
}

export async function presetIn(name: string, content: Content) {
  const [result] = await resultsOf(name, content);
  if (result.outcome !== 'read') throw new Error(`Not imported: ${JSON.stringify(result)}`);
  return result.preset;
}

/** "Message: cause", for a file that gives nothing but that. */
export async function refusalIn(...file: Parameters<typeof resultsOf>) {
  const [result, ...others] = await resultsOf(...file);
  if (result.outcome !== 'refused' || others.length > 0) throw new Error('Not refused');
  return `${result.problem.message}: ${result.problem.detail}`;
}
