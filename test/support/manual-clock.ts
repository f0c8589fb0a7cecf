import type { Clock } from '../../src/ports/clock';

export class ManualClock implements Clock {
  private time = Date.UTC(2026, 5, 1, 12);
  private readonly timers = new Set<{ at: number; call: () => void }>();

  now() {
    return this.time;
  }

  after(milliseconds: number, call: () => void) {
    const timer = { at: this.time + milliseconds, call };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Makes the calls that fall due, in order. It does not wait for the work that they start. */
  advance(milliseconds: number) {
    const end = this.time + milliseconds;
    for (let timer = this.firstDue(end); timer; timer = this.firstDue(end)) {
      this.timers.delete(timer);
      this.time = timer.at;
      timer.call();
    }
    this.time = end;
  }

  private firstDue(end: number) {
    return [...this.timers].sort((a, b) => a.at - b.at).find(({ at }) => at <= end);
  }
}
