import { afterEach, expect, jest, test } from '@jest/globals';
import { Skia } from '@shopify/react-native-skia';
import { render } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { AppRegistry, Linking } from 'react-native';
import { leaveFile } from './support/disk';
import { native, permission } from './support/native-modules';
import { flatImage, middleColorOf } from './support/pictures';
import { press, see } from './support/user';

const TABS = ['Adjust', 'Curves', 'Color', 'Effects', 'Specials', 'Selective', 'Crop'];
const IDENTITY_CUBE = 'LUT_3D_SIZE 2\n0 0 0\n1 0 0\n0 1 0\n1 1 0\n0 0 1\n1 0 1\n0 1 1\n1 1 1\n';

const errors = jest.spyOn(console, 'error');
afterEach(() => expect(errors).not.toHaveBeenCalled());

const registered = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const App = registered.mock.calls.findLast(([name]) => name === 'main')![1]();

test('the phone entry goes from picking a photo to saving it with a look', async () => {
  const uri = leaveFile('ImagePicker/5f2c.png', flatImage('#c86432').encodeToBytes());
  const saved: Uint8Array[] = [];
  native.getPermissionsAsync.mockResolvedValue(permission('granted', 'all'));
  native.requestPermissionsAsync.mockResolvedValue(permission('granted', 'all'));
  native.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri, fileName: 'IMG_1.PNG', assetId: 'A/L0/001' }],
  });
  native.createAsset.mockImplementation(
    async (file) => void saved.push(await new File(file).bytes()),
  );

  jest.mocked(Linking).getInitialURL.mockResolvedValue(null);

  render(<App />);
  await press('Pick a photo');
  await press('Black & White');
  await press('Silver');
  for (const tab of TABS) await press(new RegExp(`^${tab}(,|$)`));
  await press('Export');
  await press('Save');
  await see('Share');

  expect(saved).toHaveLength(1);
  const exported = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(saved[0]))!;
  const [red, , blue] = middleColorOf(exported);
  expect([exported.width(), exported.height()]).toEqual([48, 32]);
  expect(Math.abs(red - blue)).toBeLessThan(4);
  expect(red).toBeGreaterThan(60);
});

test('a file that starts the app is offered for import, with Home behind it', async () => {
  const url = leaveFile('100% Teal.cube', IDENTITY_CUBE, 'file:///Downloads/');
  jest.mocked(Linking).getInitialURL.mockResolvedValue(url);
  native.getLinkingURL.mockReturnValue(url);
  native.getPermissionsAsync.mockResolvedValue(permission('undetermined'));

  render(<App />);
  await see('100% Teal.cube');
  await press('Import');
  await see('100% Teal');
  await press('Close');
  await see('Pick a photo');
});
