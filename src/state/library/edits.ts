import { computed, makeObservable, observable, runInAction } from 'mobx';
import type { Edit, EditSummary } from '../../domain/library/edit';
import { EditUnavailable } from '../../domain/library/edit-fault';
import { groupEdits, type EditGroup } from '../../domain/library/series';
import type { Database } from '../../ports/database';
import { readEdit } from '../../storage/edits/edit-rows';
import type { Storage } from '../../storage/storage';

type Write = (database: Database) => Promise<readonly EditSummary[]>;

/** The stored edits, mirrored in memory. The mirror changes only after a commit. */
export class Edits {
  private readonly byId = observable.map<string, EditSummary>([], { deep: false });

  constructor(
    private readonly storage: Storage,
    stored: readonly EditSummary[],
  ) {
    makeObservable(this, { all: computed, groups: computed });
    this.show(stored);
  }

  get all(): readonly EditSummary[] {
    return [...this.byId.values()];
  }

  get groups(): readonly EditGroup[] {
    return groupEdits(this.all);
  }

  find(id: string): EditSummary | undefined {
    return this.byId.get(id);
  }

  async read(id: string): Promise<Edit> {
    const edit = await readEdit({ run: this.storage.query }, id);
    if (edit instanceof EditUnavailable) throw edit;
    return edit;
  }

  /** One transaction, which gives back the edits that it added or changed. */
  async store(write: Write): Promise<void> {
    this.show(await this.storage.transaction(write));
  }

  /** One transaction, which gives back the edits that it deleted. */
  async remove(write: Write): Promise<void> {
    const deleted = await this.storage.transaction(write);
    runInAction(() => deleted.forEach(({ id }) => this.byId.delete(id)));
  }

  private show(edits: readonly EditSummary[]): void {
    runInAction(() => edits.forEach((edit) => this.byId.set(edit.id, edit)));
  }
}
