import { defaultExportOptions, type ExportOptions } from '../../../src/domain/export-options';
import { neutralRecipe } from '../../../src/domain/recipe/recipe';
import { readMetadata } from '../../../src/formats/exif/read-metadata';
import { exportPhoto, type ExportSubject } from '../../../src/imaging/export-photo';
import { openPreview } from '../../../src/imaging/open-source';
import { preparePhoto } from '../../../src/imaging/prepare-photo';
import { readFile, writeFile } from '../../render/page/files';
import { pageHost } from '../../render/page/host';

const SCREEN_EDGE = 1024;

const host = pageHost();

/** Writes files from the copy that the editor and the thumbnails draw. */
export async function exportPreviewCopy(
  photo: string,
  outputs: Readonly<Record<string, Partial<ExportOptions>>>,
): Promise<void> {
  const bytes = await readFile(photo);
  const prepared = await preparePhoto(host, bytes);
  const source = await openPreview(host.services, await prepared.encodePreview(), prepared.source);
  const subject: ExportSubject = {
    metadata: readMetadata(bytes),
    withScene: (job) => job({ source, recipe: neutralRecipe }),
  };
  for (const [name, chosen] of Object.entries(outputs)) {
    const options = { ...defaultExportOptions, edge: SCREEN_EDGE, ...chosen };
    await writeFile(name, await exportPhoto(host, subject, options, {}));
  }
  source.dispose();
}
