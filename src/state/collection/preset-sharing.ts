import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import type { CustomPreset } from '../../domain/collection/custom-preset';
import { fileStem, nameGiver } from '../../domain/collection/names';
import { countOf } from '../../domain/count-of';
import { NEUTRAL_SAMPLE } from '../../domain/example-names';
import { roundTo } from '../../domain/numbers';
import { paced } from '../../domain/pacing';
import type { Preset } from '../../domain/preset';
import { applyPreset } from '../../domain/recipe/applying';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { lookAsCube } from '../../formats/cube/look-as-cube';
import { mypresetPieces } from '../../formats/mypreset/write-mypreset';
import { writeZip, type FileInPieces } from '../../formats/pack/write-zip';
import type { FilePath } from '../../ports/files';
import type { Core } from '../core';
import { intactAmong, portable } from './portable';

const PROGRESS_STEP = 0.01;
const ZIP_NAME = 'My Presets';

/** Sends presets to the share sheet. It reports its own failures. */
export class PresetSharing {
  /** Set while a zip is being written. */
  progress: { readonly fraction: number; readonly cancel: () => void } | null = null;
  private isBusy = false;

  constructor(private readonly core: Core) {
    makeObservable(this, { progress: observableRef, isExporting: computed });
  }

  get isExporting(): boolean {
    return this.progress !== null;
  }

  shareMypreset(preset: Preset): Promise<void> {
    return this.run(async () => {
      const pieces = mypresetPieces(await portable(this.core.storage, preset));
      await this.share({ name: `${fileStem(preset.name)}.mypreset`, pieces });
    });
  }

  shareCube(preset: Preset): Promise<void> {
    const { renderer, scenes } = this.core;
    return this.run(async () => {
      const lease = await scenes.openExample(NEUTRAL_SAMPLE);
      const bytes = await lease
        .scene(applyPreset(neutralRecipe, preset))
        .then((scene) => lookAsCube(preset.name, (colors) => renderer.mapColors(scene, colors)))
        .finally(() => lease.release());
      await this.share({ name: `${fileStem(preset.name)}.cube`, pieces: [bytes] });
    });
  }

  /** One zip, or several if there are more presets than one import takes. */
  shareAll(presets: readonly CustomPreset[]): Promise<void> {
    const { services, storage, notices } = this.core;
    return this.run(async () => {
      const intact = await intactAmong(storage, presets);
      const zipName = nameGiver([]);
      for (let from = 0; from < intact.length; from += services.limits.zipPresets) {
        const path = storage.files.pathOf('outbox', `${zipName(ZIP_NAME)}.zip`);
        await this.zip(path, intact.slice(from, from + services.limits.zipPresets));
        await services.sharing.share([path]);
      }
      if (intact.length === presets.length) return;
      const detail = `Left out: ${countOf(presets.length - intact.length, 'preset')}.`;
      notices.show({ message: 'LUT missing', detail, isFailure: true });
    });
  }

  private async zip(path: FilePath, presets: readonly CustomPreset[]): Promise<void> {
    const controller = new AbortController();
    const onProgress = (exact: number): void => {
      const fraction = roundTo(exact, PROGRESS_STEP);
      if (fraction === this.progress?.fraction) return;
      runInAction(() => (this.progress = { fraction, cancel: (): void => controller.abort() }));
    };
    onProgress(0);
    const files = this.filesOf(presets, onProgress);
    await this.core.services.files
      .writePieces(path, paced(writeZip(files), controller.signal))
      .finally(() => runInAction(() => (this.progress = null)));
  }

  private async *filesOf(
    presets: readonly CustomPreset[],
    onProgress: (fraction: number) => void,
  ): AsyncGenerator<FileInPieces> {
    const uniqueStem = nameGiver([]);
    for (const [index, preset] of presets.entries()) {
      const { favorite, pack } = preset;
      const pieces = mypresetPieces({
        ...(await portable(this.core.storage, preset)),
        favorite,
        pack,
      });
      yield { name: `${uniqueStem(fileStem(preset.name))}.mypreset`, pieces };
      onProgress((index + 1) / presets.length);
    }
  }

  private async share({ name, pieces }: FileInPieces): Promise<void> {
    const { storage, services } = this.core;
    const path = storage.files.pathOf('outbox', name);
    await services.files.writePieces(path, paced(pieces));
    await services.sharing.share([path]);
  }

  private async run(job: () => Promise<void>): Promise<void> {
    if (this.isBusy) return;
    this.isBusy = true;
    await job().catch((error: unknown) => this.core.notices.fail(error, 'Couldn’t export'));
    this.isBusy = false;
  }
}
