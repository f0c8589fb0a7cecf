import { computed, makeObservable, observable, runInAction } from 'mobx';
import type { Edit, Origin } from '../../domain/library/edit';
import { EditUnavailable, type EditFault } from '../../domain/library/edit-fault';
import { readInstallId } from '../../storage/install-id';
import type { Core } from '../core';
import type { Edits } from './edits';
import type { PhotoCopies } from './photo-copies';

/** Finds out whether an edit can be opened, and remembers why not. */
export class Availability {
  private readonly faults = observable.map<string, EditFault>();

  constructor(
    private readonly core: Core,
    private readonly edits: Edits,
    private readonly copies: PhotoCopies,
  ) {
    makeObservable(this, { hasLostCopies: computed });
  }

  get hasLostCopies(): boolean {
    return [...this.faults].some(([id, fault]) => fault === 'copyLost' && this.edits.find(id));
  }

  faultOf(id: string): EditFault | undefined {
    return this.faults.get(id);
  }

  /** An edit whose photo is at hand. Throws `EditUnavailable` otherwise. */
  async open(id: string): Promise<Edit> {
    try {
      const edit = await this.edits.read(id);
      if (await this.isOriginalMissing(edit)) throw new EditUnavailable('originalMissing');
      if (!(await this.copies.ensure(edit))) throw new EditUnavailable('copyLost');
      this.note(id, undefined);
      return edit;
    } catch (error) {
      if (error instanceof EditUnavailable) this.note(id, error.fault);
      throw error;
    }
  }

  /** Cheap enough for every tile of a grid: it reads no recipe and fetches no photo. */
  async check(id: string): Promise<void> {
    const edit = this.edits.find(id);
    if (!edit || this.faultOf(id) === 'damaged') return;
    if (await this.isOriginalMissing(edit)) return this.note(id, 'originalMissing');
    const mayBeFetched = edit.assetId !== null && this.faultOf(id) !== 'copyLost';
    const isAtHand = mayBeFetched || (await this.core.storage.files.has('photo', edit.photo.hash));
    this.note(id, isAtHand ? undefined : 'copyLost');
  }

  /** Drops the edits that can only be deleted. */
  async withOriginals(ids: readonly string[]): Promise<string[]> {
    const isMissing = await this.missingTest();
    const kept: string[] = [];
    for (const id of ids) {
      const edit = this.edits.find(id);
      if (edit && (await isMissing(edit))) this.note(id, 'originalMissing');
      else kept.push(id);
    }
    return kept;
  }

  private async isOriginalMissing(origin: Origin): Promise<boolean> {
    return (await this.missingTest())(origin);
  }

  /** Limited access hides photos too, and another install's id may never have been known here. */
  private async missingTest(): Promise<(origin: Origin) => Promise<boolean>> {
    const { services } = this.core;
    const [access, thisInstall] = await Promise.all([
      services.photoLibrary.access(),
      readInstallId(services),
    ]);
    return async ({ assetId, installId }) =>
      access === 'full' &&
      installId === thisInstall &&
      assetId !== null &&
      !(await services.photoLibrary.has(assetId));
  }

  private note(id: string, fault: EditFault | undefined): void {
    runInAction(() => (fault ? this.faults.set(id, fault) : this.faults.delete(id)));
  }
}
