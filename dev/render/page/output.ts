import { nameGiver } from '../../../src/domain/collection/names';
import { defaultExportOptions, type ExportFormat } from '../../../src/domain/export-options';
import { matchLight, type Light } from '../../../src/domain/match/match-light';
import { groups, strengthParameter } from '../../../src/domain/recipe/parameters';
import { pickGroups } from '../../../src/domain/recipe/values';
import { loadLut, packLut } from '../../../src/engine/lut-atlas';
import type { Scene } from '../../../src/engine/scene';
import { lookAsCube } from '../../../src/formats/cube/look-as-cube';
import { readMetadata } from '../../../src/formats/exif/read-metadata';
import { extensionOf, stemOf } from '../../../src/formats/file-name';
import { writeMypreset } from '../../../src/formats/mypreset/write-mypreset';
import { exportPhoto, type ExportSubject } from '../../../src/imaging/export-photo';
import type { ImagingHost } from '../../../src/imaging/host';
import { withOpenPhoto } from '../../../src/imaging/open-source';
import { measureLight } from '../../../src/state/matching/measure-light';
import type { Job } from '../job';
import { readFile } from './files';
import { maskOf } from './job-mask';
import { presetOf } from './job-preset';
import { lookOfJob, recipeOfJob } from './job-recipe';

type Look = Pick<Scene, 'recipe' | 'lut'>;

const lightOfFile = async (host: ImagingHost, path: string): Promise<Light> =>
  withOpenPhoto(host, await readFile(path), (source) => measureLight(host.renderer, source));

/** Nothing is shown here, and wide blurs need no more than this. A mask is as fine as the preview. */
const withSmallPreview = ({ services }: ImagingHost): Pick<ImagingHost, 'services'> => ({
  services: {
    ...services,
    limits: { ...services.limits, previewEdge: services.limits.previewEdge / 2 },
  },
});

async function photoOf(
  host: ImagingHost,
  job: Job,
  look: Look,
  format: ExportFormat,
): Promise<Uint8Array> {
  const reference = job.matchTo ? await lightOfFile(host, job.matchTo) : null;
  const bytes = await readFile(job.photo);
  const withScene: ExportSubject['withScene'] = (use) =>
    withOpenPhoto(job.detectSubject ? host : withSmallPreview(host), bytes, async (source) => {
      const stops = reference && matchLight(measureLight(host.renderer, source), reference);
      const match = stops && { stops, amount: strengthParameter.max };
      const recipe = recipeOfJob(job, { ...look.recipe, match }, source.size);
      const mask = job.detectSubject ? await maskOf(source) : null;
      return use({ ...look, source, recipe, mask }).finally(() => mask?.dispose());
    });
  const options = { ...defaultExportOptions, ...job, frame: job.frame ?? 'none', format };
  return exportPhoto(host, { metadata: readMetadata(bytes), withScene }, options, {});
}

/** The bytes of the file that a job asks for. */
export async function outputOf(host: ImagingHost, job: Job): Promise<Uint8Array> {
  const preset = await presetOf(host, job);
  const recipe = await lookOfJob(job, preset);
  const name = nameGiver([])(preset?.name ?? stemOf(job.out));
  const extension = extensionOf(job.out);
  if (extension === 'mypreset') {
    const lut = preset?.lut && recipe.lut ? { ...preset.lut, ...recipe.lut } : null;
    return writeMypreset({ name, recipe: pickGroups(recipe, groups), lut });
  }
  const lut = preset?.lut && loadLut(host.services.skia, packLut(preset.lut.table));
  try {
    if (extension === 'cube') {
      return lookAsCube(name, (colors) => host.renderer.mapColors({ recipe, lut }, colors));
    }
    return await photoOf(host, job, { recipe, lut }, extension === 'png' ? 'png' : 'jpeg');
  } finally {
    lut?.dispose();
  }
}
