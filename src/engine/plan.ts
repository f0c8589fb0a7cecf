import { croppedSize, frameToSource } from '../domain/crop/geometry';
import { longEdge, scaleSize, type Size } from '../domain/plane';
import { neutralRecipe } from '../domain/recipe/recipe';
import { valueAt } from '../domain/recipe/values';
import { keysOf } from '../domain/records';
import { passOf, type Pass } from './layer';
import type { Scene } from './scene';
import type { Stage, StageContext } from './stage';
import { copyStep, croppedPhoto } from './stages/geometry';
import { lutStage } from './stages/lut';

/** The stages that a LUT can stand for. */
export const colorStages: readonly Stage[] = [lutStage];

/** What follows the crop. */
const renderOrder: readonly Stage[] = [...colorStages];

/** Strength moves every value that the preset has away from neutral. */
function touchedPaths({ touched, recipe }: Scene): string[] {
  if (touched !== 'presetStrength') return touched ? [touched] : [];
  const look = recipe.applied?.look ?? {};
  return keysOf(look).filter(
    (path) => JSON.stringify(look[path]) !== JSON.stringify(valueAt(neutralRecipe, path)),
  );
}

/** Pure: the passes that draw a scene with its cropped frame at `size`. */
export function planOf(scene: Scene, size: Size): Pass {
  const { source, recipe } = scene;
  const toSource = frameToSource(recipe.crop, source.size);
  const fullSize = croppedSize(recipe.crop, source.size);
  const touched = touchedPaths(scene);
  const isTouched = (path: string): boolean =>
    touched.some((control) => `${control}.`.startsWith(`${path}.`));

  /** Gives the picture after any number of stages, planning each of them once. */
  function pipelineAt(photo: Scene['source'], frameSize: Size): (stageCount: number) => Pass {
    const unedited = croppedPhoto(photo, toSource, frameSize);
    const pictures = [passOf(frameSize, copyStep(unedited))];
    return (stageCount) => {
      for (let done = pictures.length - 1; done < stageCount; done++) {
        const proxy = (edge: number): Pass => proxyPipeline(edge)(done);
        const context: StageContext = { ...scene, toSource, unedited, isTouched, proxy };
        pictures.push(renderOrder[done](pictures[done], context));
      }
      return pictures[stageCount];
    };
  }

  // Proxies always come from the preview copy, so the export gets the very same ones.
  const previewOnly = { ...source, readRegion: undefined };
  const proxyPipelines = new Map<number, (stageCount: number) => Pass>();
  function proxyPipeline(edge: number): (stageCount: number) => Pass {
    const pipeline =
      proxyPipelines.get(edge) ??
      pipelineAt(previewOnly, scaleSize(fullSize, edge / longEdge(fullSize)));
    proxyPipelines.set(edge, pipeline);
    return pipeline;
  }

  return pipelineAt(source, size)(renderOrder.length);
}
