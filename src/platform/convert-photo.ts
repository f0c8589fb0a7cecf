import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { inScratchFolder } from './scratch';
import { writeFile } from './write-file';

/** The platform's own decoder, then its best JPEG. Null when it cannot read the photo. */
export const convertPhoto = (bytes: Uint8Array, extension: string): Promise<Uint8Array | null> =>
  inScratchFolder(async (folder) => {
    const original = new File(folder, `original.${extension}`);
    await writeFile(original, [bytes]);
    const context = ImageManipulator.manipulate(original.uri);
    const image = await context.renderAsync().catch(() => null);
    try {
      if (!image) return null;
      const converted = new File(
        (await image.saveAsync({ format: SaveFormat.JPEG, compress: 1 })).uri,
      );
      await converted.move(folder);
      return await converted.bytes();
    } finally {
      image?.release();
      context.release();
    }
  });
