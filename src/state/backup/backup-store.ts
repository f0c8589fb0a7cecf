import { type } from 'arktype';
import { computed, makeObservable, observableRef, reaction, runInAction } from 'mobx';
import { problemOf, type Problem } from '../../domain/refusal';
import { SerialQueue } from '../../domain/serial-queue';
import { UnreadableBackup } from '../../formats/backup/json-array';
import type { Collection } from '../collection/collection';
import type { Core } from '../core';
import { defineSetting } from '../settings/setting';
import { restoreBackup } from './restore-backup';
import { restoreNotice } from './restore-notice';
import { writeBackup } from './write-backup';

const DEBOUNCE = 5_000;
const LONGEST_RETRY_WAIT = 60_000;

const cloudBackup = defineSetting('cloudBackup', type('boolean'), false);
const backupOffered = defineSetting('backupOffered', type('boolean'), false);
const lastBackup = defineSetting(
  'lastBackup',
  type({ at: 'number', changeCount: 'number' }).or('null'),
  null,
);

/** Decides when My Presets goes to the cloud, and tells Settings how that went. */
export class BackupStore {
  /** Null until the cloud has answered. */
  isAvailable: boolean | null = null;
  isBackingUp = false;
  cloudModifiedAt: number | null = null;
  /** Why the last backup did not go through. */
  failure: (Problem & { readonly isUnreadable: boolean }) | null = null;
  /** Set while Restore runs. The file streams in, so there is no total to count up to. */
  restoring: { readonly readCount: number; readonly cancel: () => void } | null = null;
  /** A write settles the conflict versions of the last read, so nothing may read in between. */
  private readonly cloudTurns = new SerialQueue();
  private retryWait = DEBOUNCE;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly core: Pick<Core, 'services' | 'storage' | 'settings' | 'notices'>,
    private readonly collection: Collection,
  ) {
    makeObservable(this, {
      isAvailable: observableRef,
      isBackingUp: observableRef,
      cloudModifiedAt: observableRef,
      failure: observableRef,
      restoring: observableRef,
      isRestoring: computed,
    });
    reaction(
      () => collection.stored.changeCount,
      () => this.schedule(DEBOUNCE),
    );
    core.services.device.on('foreground', () => void this.refresh());
    // Timers stop in the background, and the app may never come back from it.
    core.services.device.on('background', () => this.cancelTimer && void this.backUp());
    void this.refresh();
  }

  get isOn(): boolean {
    return this.core.settings.get(cloudBackup);
  }

  get isRestoring(): boolean {
    return this.restoring !== null;
  }

  get lastBackupAt(): number | null {
    return this.core.settings.get(lastBackup)?.at ?? this.cloudModifiedAt;
  }

  get isPending(): boolean {
    const backedUp = this.core.settings.get(lastBackup)?.changeCount;
    return this.isOn && (this.failure !== null || backedUp !== this.collection.stored.changeCount);
  }

  /** Asks whether the cloud is signed in, and takes up a backup that is owed. */
  async refresh(): Promise<void> {
    const cloud = this.core.services.cloudBackup;
    const isAvailable = await cloud.isAvailable().catch(() => false);
    runInAction(() => (this.isAvailable = isAvailable));
    if (!isAvailable || !this.isOn) return;
    // The file is gone after a change of account, or after the user has deleted it.
    const isOwed = this.isPending || (await cloud.lastModified().catch(() => null)) === null;
    if (isOwed && !this.isBackingUp && (this.failure || !this.cancelTimer)) this.schedule(DEBOUNCE);
  }

  /** For Settings: on a new phone, only the cloud knows when the last backup was. */
  async inspect(): Promise<void> {
    await this.refresh();
    if (!this.isAvailable || this.lastBackupAt !== null) return;
    const modifiedAt = await this.core.services.cloudBackup.lastModified().catch(() => null);
    runInAction(() => (this.cloudModifiedAt = modifiedAt));
  }

  async setOn(isOn: boolean): Promise<void> {
    try {
      await this.core.settings.set(cloudBackup, isOn);
      await this.core.settings.set(backupOffered, true);
      await this.backUp();
    } catch (error) {
      this.core.notices.fail(error, 'Couldn’t switch cloud backup');
    }
  }

  /** Whether to offer backup with a saved preset. It says yes once, and only with a cloud. */
  async takeOffer(): Promise<boolean> {
    const { settings } = this.core;
    if (!this.isAvailable || settings.get(backupOffered)) return false;
    return settings.set(backupOffered, true).then(
      () => true,
      () => false,
    );
  }

  async restore(): Promise<void> {
    if (this.restoring) return;
    const controller = new AbortController();
    const onRead = (readCount: number): void => {
      runInAction(() => (this.restoring = { readCount, cancel: (): void => controller.abort() }));
    };
    onRead(0);
    try {
      const result = await this.cloudTurns.run(() =>
        restoreBackup(this.core, this.collection, { signal: controller.signal, onRead }),
      );
      this.core.notices.show(restoreNotice(result));
    } catch (error) {
      this.core.notices.fail(error, 'Couldn’t restore');
    }
    runInAction(() => (this.restoring = null));
  }

  /** Keeps the unreadable file in the cloud, under another name. */
  async startNew(): Promise<void> {
    if (!this.failure?.isUnreadable) return;
    runInAction(() => (this.failure = null));
    await this.cloudTurns
      .run(() => this.core.services.cloudBackup.setAside())
      .catch((error: unknown) => this.core.notices.fail(error, 'Couldn’t start a new backup'));
    await this.backUp();
  }

  /** Waits for the backup or Restore that is under way. */
  settled(): Promise<void> {
    return this.cloudTurns.settled();
  }

  private schedule(wait: number | null): void {
    this.cancelTimer?.();
    const { clock } = this.core.services;
    this.cancelTimer = wait === null ? null : clock.after(wait, () => void this.backUp());
  }

  private backUp(): Promise<void> {
    this.schedule(null);
    return this.cloudTurns.run(async () => {
      if (!this.isOn) return;
      runInAction(() => (this.isBackingUp = true));
      await this.write().catch((error: unknown) => this.retryAfter(error));
      runInAction(() => (this.isBackingUp = false));
    });
  }

  private async write(): Promise<void> {
    const { changeCount } = this.collection.stored;
    await writeBackup(this.core, this.collection.custom);
    await this.core.settings.set(lastBackup, { at: this.core.services.clock.now(), changeCount });
    this.retryWait = DEBOUNCE;
    runInAction(() => (this.failure = null));
  }

  private retryAfter(error: unknown): void {
    const isUnreadable = error instanceof UnreadableBackup;
    runInAction(() => (this.failure = { ...problemOf(error, 'Backup failed'), isUnreadable }));
    if (isUnreadable) return;
    this.schedule(this.retryWait);
    this.retryWait = Math.min(2 * this.retryWait, LONGEST_RETRY_WAIT);
  }
}
