import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

export function flatImage(color: string) {
  const surface = Skia.Surface.Make(48, 32)!;
  surface.getCanvas().clear(Skia.Color(color));
  return surface.makeImageSnapshot();
}

export function middleColorOf(image: SkImage) {
  const onePixel = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  return [...image.readPixels(image.width() / 2, image.height() / 2, onePixel)!.slice(0, 3)];
}
