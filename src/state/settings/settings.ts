import { observable, runInAction, type IObservableValue } from 'mobx';
import { readSettings, writeSetting } from '../../storage/setting-rows';
import type { Storage } from '../../storage/storage';
import type { Setting } from './setting';

export class Settings {
  private readonly values = new Map<string, IObservableValue<unknown>>();

  constructor(
    private readonly storage: Storage,
    private readonly stored: Map<string, unknown>,
  ) {}

  get<Value>(setting: Setting<Value>): Value {
    return this.boxOf(setting).get() as Value;
  }

  /** Takes effect at once. If it cannot be stored, the stored value returns and this rejects. */
  async set<Value>(setting: Setting<Value>, next: NoInfer<Value>): Promise<void> {
    const value = this.boxOf(setting);
    runInAction(() => value.set(next));
    try {
      await writeSetting(this.storage, setting.key, next);
      this.stored.set(setting.key, next);
    } catch (error) {
      if (value.get() === next) runInAction(() => value.set(this.storedValue(setting)));
      throw error;
    }
  }

  private storedValue(setting: Setting<unknown>): unknown {
    return setting.parse(this.stored.get(setting.key));
  }

  private boxOf(setting: Setting<unknown>): IObservableValue<unknown> {
    const value =
      this.values.get(setting.key) ?? observable.box(this.storedValue(setting), { deep: false });
    this.values.set(setting.key, value);
    return value;
  }
}

export async function openSettings(storage: Storage): Promise<Settings> {
  return new Settings(storage, await readSettings(storage));
}
