interface Freeable {
  dispose(): void;
}

export interface Hold<Value> {
  readonly value: Value;
  /** Safe to call twice. */
  release(): void;
}

interface Entry<Value> {
  readonly loading: Promise<Value>;
  readonly holders: Set<symbol>;
  value?: Value;
}

/** Loads each value once for all who hold it, and keeps the few that were released last. */
export class SharedCache<Value extends Freeable> {
  /** In order of release. */
  private readonly entries = new Map<string, Entry<Value>>();

  constructor(private readonly idleCapacity: number) {}

  /** Null unless the value is loaded already. */
  holdNow(key: string): Hold<Value> | null {
    const entry = this.entries.get(key);
    return entry?.value ? { value: entry.value, release: this.addHolder(key, entry) } : null;
  }

  /** A failure is not remembered: the next call loads again. */
  async hold(key: string, load: () => Promise<Value>): Promise<Hold<Value>> {
    const entry: Entry<Value> = this.entries.get(key) ?? { loading: load(), holders: new Set() };
    this.entries.set(key, entry);
    const release = this.addHolder(key, entry);
    try {
      entry.value = await entry.loading;
      return { value: entry.value, release };
    } catch (error) {
      if (this.entries.get(key) === entry) this.entries.delete(key);
      throw error;
    }
  }

  /** Frees what nobody holds, apart from the latest `kept` values. */
  trim(kept: number): void {
    const idle = [...this.entries].filter(([, entry]) => entry.holders.size === 0);
    for (const [key, entry] of idle.reverse().slice(kept)) {
      this.entries.delete(key);
      entry.value?.dispose();
    }
  }

  private addHolder(key: string, entry: Entry<Value>): () => void {
    const holder = Symbol(key);
    entry.holders.add(holder);
    return () => {
      if (!entry.holders.delete(holder)) return;
      this.entries.delete(key);
      this.entries.set(key, entry);
      this.trim(this.idleCapacity);
    };
  }
}
