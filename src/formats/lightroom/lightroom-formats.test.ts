import { expect, test } from 'vitest';
import {
  dngWith,
  jpegWith,
  lrtemplateText,
  presetIn,
  refusalIn,
  xmpList,
  xmpMask,
  xmpText,
} from '../../../test/support/preset-files';

const curve = xmpList('ToneCurvePV2012', ['0, 51', '255, 255']);
const xmp = xmpText({ Exposure2012: '+0.98', Contrast2012: -13 }, curve + xmpMask);
const elements = `<crs:Exposure2012> 0.98 </crs:Exposure2012><crs:Contrast2012>-13</crs:Contrast2012>`;

test.each<[string, string | Uint8Array]>([
  ['attributes.xmp', xmp],
  ['elements.xmp', xmpText({}, elements + curve)],
  ['byte-order mark.xmp', `\ufeff<?xml version="1.0"?>${xmp}`],
  ['another prefix.xmp', xmp.replaceAll('crs:', 'raw:').replace('xmlns:crs', 'xmlns:raw')],
  [
    'padded packet.dng',
    dngWith(`<?xpacket begin="\ufeff"?>${xmp}${' '.repeat(99)}<?xpacket end="w"?>\0`),
  ],
  ['export.jpg', jpegWith(xmp)],
  ['extended packet.jpeg', jpegWith(xmpText({}), xmp)],
  [
    'classic.lrtemplate',
    lrtemplateText(
      'Exposure2012 = 0.98, ["Contrast2012"] = -13, ToneCurvePV2012 = { 0, 51, 255, 255, }, GradientBasedCorrections = { { Exposure2012 = 3 } }',
    ),
  ],
])('%s gives its own settings, and not those of its masks', async (name, content) => {
  const { recipe } = await presetIn(name, content);
  expect(recipe.basic).toEqual({ exposure: 0.98, contrast: -13 });
  expect(recipe.curves?.luma).toEqual([
    { x: 0, y: 0.2 },
    { x: 1, y: 1 },
  ]);
});

const nameElement =
  '<crs:Name><rdf:Alt><rdf:li xml:lang="x-default">Été &amp; 夜</rdf:li></rdf:Alt></crs:Name>';
const lookElement = '<crs:Look><rdf:Description crs:Name="Adobe Color"/></crs:Look>';

test.each<[string, string, string | Uint8Array]>([
  ['a.xmp', 'Été & 夜', xmpText({ Dehaze: 5 }, nameElement + lookElement)],
  ['a.xmp', 'B&W 1', xmpText({ Name: 'B&W 1', Vibrance: 5 })],
  ['a.lrtemplate', 'Été "夜"', lrtemplateText('Vibrance = 5', 'title = "Été \\"夜\\""')],
  [
    'a.lrtemplate',
    'Sepia',
    lrtemplateText('Vibrance = 5', 'title = ZSTR "$$$/AgDevelop/Sepia=Sepia"'),
  ],
  ['Moss.dng', 'Moss', dngWith(xmpText({ Vibrance: 5 }, lookElement))],
])('%s is named %s', async (file, name, content) => {
  expect((await presetIn(file, content)).name).toBe(name);
});

const laughs = '<!DOCTYPE x [<!ENTITY a "ha"><!ENTITY b "&a;&a;&a;&a;">]>';

test.each<[string, RegExp, string | Uint8Array]>([
  ['masks.xmp', /^Nothing to import: .*Masks/, xmpText({ Exposure2012: 0 }, xmpMask)],
  [
    'profile.xmp',
    /^Nothing to import: .*profile/,
    xmpText({ PresetType: 'Look', RGBTable: 'AB12' }),
  ],
  ['export.lrtemplate', /^Nothing to import: .*“Export”/, lrtemplateText('', 'type = "Export"')],
  ['camera.jpg', /^Nothing to import: .*no Lightroom settings/, jpegWith(xmpText({}))],
  ['cut.xmp', /^File is not a valid preset: .*cut short/, xmp.slice(0, xmp.indexOf('<crs:Mask'))],
  [
    'cut.lrtemplate',
    /^File is not a valid preset: .*cut short/,
    lrtemplateText('Vibrance = 5').slice(0, -9),
  ],
  [
    'entities.xmp',
    /^File is not a valid preset: .*entities/,
    laughs + xmpText({ Name: '&b;', Vibrance: 5 }),
  ],
  [
    'code.lrtemplate',
    /^File is not a valid preset: .*Lua code/,
    lrtemplateText('Vibrance = math.random(9)'),
  ],
  [
    'deep.lrtemplate',
    /^File is not a valid preset/,
    `s = ${'{'.repeat(50_000)}${'}'.repeat(50_000)}`,
  ],
  ['tags.xmp', /far more XML/, xmpText({ Vibrance: 5 }, '<a/>'.repeat(100_000))],
  ['long.lrtemplate', /far longer/, lrtemplateText('1,'.repeat(1_100_000))],
])('%s is refused with its reason', async (name, refusal, content) => {
  expect(await refusalIn(name, content)).toMatch(refusal);
});

test('XML nested far too deep does not overflow the stack', async () => {
  const nest = `${'<crs:Deep>'.repeat(20_000)}1${'</crs:Deep>'.repeat(20_000)}`;
  expect((await presetIn('deep.xmp', xmpText({ Contrast2012: 5 }, nest))).recipe.basic).toEqual({
    contrast: 5,
  });
});
