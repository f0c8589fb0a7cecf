import { croppedSize, frameToSource } from '../domain/crop/geometry';
import { wholePicture } from '../domain/crop/whole-picture';
import type { Matrix } from '../domain/matrix';
import { longEdge, scaleSize, shortEdge, type Size } from '../domain/plane';
import { neutralRecipe } from '../domain/recipe/recipe';
import { valueAt } from '../domain/recipe/values';
import { keysOf } from '../domain/records';
import { isSeeThrough } from '../domain/see-through';
import { passOf, type Pass } from './layer';
import { renderOrder } from './render-order';
import type { Scene } from './scene';
import { frameMargin } from './stages/frame';
import { copyStep, croppedPhoto } from './stages/geometry';

/** How to draw one scene at one size. It is plain data, and making it draws nothing. */
export interface Plan {
  /** Its size is that of the cropped frame. */
  readonly pass: Pass;
  /** The pixels that a frame's border adds on every side. */
  readonly margin: number;
  readonly isOpaque: boolean;
}

/** All that the size of a scene's output depends on. */
export interface Layout extends Pick<Scene, 'recipe' | 'frame' | 'showsWholePicture'> {
  readonly source: { readonly size: Size };
}

/** The picture after the first so many stages. */
type Pipeline = (stageCount: number) => Pass;

function framingOf({ source, recipe, showsWholePicture }: Layout): {
  size: Size;
  toSource: Matrix;
} {
  if (showsWholePicture) return wholePicture(recipe.crop, source.size);
  return {
    size: croppedSize(recipe.crop, source.size),
    toSource: frameToSource(recipe.crop, source.size),
  };
}

const withMargin = ({ width, height }: Size, margin: number): Size => ({
  width: width + 2 * margin,
  height: height + 2 * margin,
});

export function outputSizeOf(layout: Layout): Size {
  const { size } = framingOf(layout);
  return withMargin(size, Math.round(frameMargin(layout.frame) * shortEdge(size)));
}

/** Strength moves every value that the preset has away from neutral. */
function touchedPaths({ touched, recipe }: Scene): string[] {
  if (touched !== 'presetStrength') return touched ? [touched] : [];
  const look = recipe.applied?.look ?? {};
  return keysOf(look).filter(
    (path) => JSON.stringify(look[path]) !== JSON.stringify(valueAt(neutralRecipe, path)),
  );
}

/** Plans each stage once, and only when it is asked for. */
function pipelineOf(scene: Scene, size: Size, proxies: (edge: number) => Pipeline): Pipeline {
  const { toSource } = framingOf(scene);
  const touched = touchedPaths(scene);
  const isTouched = (path: string): boolean =>
    touched.some((control) => `${control}.`.startsWith(`${path}.`));
  const unedited = croppedPhoto(scene.source, toSource, size, isTouched('crop'));
  const isDragging = touched.length > 0 && !isTouched('crop');
  const uneditedProxy = (edge: number): Pass => proxies(edge)(0);
  const context = { ...scene, size, toSource, unedited, uneditedProxy, isTouched, isDragging };
  const pictures = [passOf(size, copyStep(unedited))];
  return (stageCount) => {
    for (let done = pictures.length - 1; done < stageCount; done++) {
      const proxy = (edge: number): Pass => proxies(edge)(done);
      pictures.push(renderOrder[done](pictures[done], { ...context, proxy }));
    }
    return pictures[stageCount];
  };
}

/** Proxies always come from the preview copy, so an export gets the very ones that the screen did. */
function proxiesOf(scene: Scene): (edge: number) => Pipeline {
  const { size } = framingOf(scene);
  const pipelines = new Map<number, Pipeline>();
  return function proxies(edge): Pipeline {
    const previewed = { ...scene, source: { ...scene.source, readRegion: undefined } };
    const pipeline =
      pipelines.get(edge) ?? pipelineOf(previewed, scaleSize(size, edge / longEdge(size)), proxies);
    pipelines.set(edge, pipeline);
    return pipeline;
  };
}

/** `size` is that of the whole output, at any scale. */
export function planOf(scene: Scene, size: Size): Plan {
  const share = frameMargin(scene.frame);
  const margin = Math.round((shortEdge(size) * share) / (1 + 2 * share));
  return {
    pass: pipelineOf(scene, withMargin(size, -margin), proxiesOf(scene))(renderOrder.length),
    margin,
    isOpaque: !isSeeThrough(scene.source, scene.recipe),
  };
}
