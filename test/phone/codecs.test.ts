import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { codecs } from '../../src/platform/codecs';
import { bytesOf, leaveFile, textOf } from './support/disk';
import { native } from './support/native-modules';
import { flatImage, middleColorOf } from './support/pictures';

test('a photo that lies inside a larger buffer decodes', async () => {
  const png = await codecs.encode(flatImage('#c86432'), { format: 'png' });
  const image = await codecs.decode(Uint8Array.of(9, 9, ...png).subarray(2));
  expect(middleColorOf(image!)).toEqual([200, 100, 50]);
});

test('bytes that are no photo decode to null', async () => {
  expect(await codecs.decode(bytesOf('not a photo'))).toBeNull();
});

test('JPEG quality reaches the encoder', async () => {
  const encode = (quality: number) =>
    codecs.encode(flatImage('#c86432'), { format: 'jpeg', quality });
  expect(await encode(60)).not.toEqual(await encode(100));
});

test('the null of a native encoder that failed is an error', async () => {
  const image = flatImage('#c86432');
  jest.spyOn(image, 'encodeToBytes').mockReturnValue(null as never);
  await expect(codecs.encode(image, { format: 'png' })).rejects.toThrow('The PNG encoder failed');
});

test("a HEIC goes through the platform's decoder, and nothing is left of the trip", async () => {
  const uri = leaveFile('ImageManipulator/out.jpg', 'jpeg');
  const saveAsync = jest.fn(async (options: object) => ({ uri, ...options }));
  native.renderImage.mockImplementation(async (original) => {
    expect(await new File(original).text()).toBe('heic');
    return { saveAsync, release: native.release };
  });

  expect(textOf(await codecs.convert(bytesOf('heic'), 'heic'))).toBe('jpeg');
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 1 });
  expect(native.release).toHaveBeenCalledTimes(2);
  expect(
    [uri, native.renderImage.mock.calls[0][0]].filter((each) => new File(each).exists),
  ).toEqual([]);
});

test('a photo that the platform cannot read converts to null', async () => {
  native.renderImage.mockRejectedValue(new Error('Could not load the image'));
  expect(await codecs.convert(bytesOf('heic'), 'heic')).toBeNull();
});
