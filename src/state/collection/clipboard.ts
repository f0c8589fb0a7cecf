import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Group } from '../../domain/recipe/parameters';
import type { PartialLook } from '../../domain/recipe/recipe';
import { pickGroups } from '../../domain/recipe/values';
import { writeClipboardRow } from '../../storage/presets/clipboard-row';
import type { Core } from '../core';

/** The copied adjustments. They outlast a restart. */
export class Clipboard {
  constructor(
    private readonly core: Pick<Core, 'services' | 'storage'>,
    public look: PartialLook | null,
  ) {
    makeObservable(this, { look: observableRef });
  }

  async copy(source: PartialLook, groups: readonly Group[]): Promise<void> {
    const look = pickGroups(source, groups);
    await writeClipboardRow(this.core.storage, look, this.core.services.clock.now());
    runInAction(() => (this.look = look));
  }
}
