import { EventEmitter, once } from 'node:events';
import type { Device, DeviceEvent } from '../../src/ports/device';

export class FakeDevice implements Device {
  readonly appVersion = '1.0.0';
  freeBytes = Infinity;
  ticks = 0;
  private isInBackground = false;
  private readonly events = new EventEmitter().setMaxListeners(0);

  async isMemoryLow(neededBytes: number) {
    return neededBytes > this.freeBytes;
  }

  on(event: DeviceEvent, listener: () => void) {
    this.events.on(event, listener);
    return () => void this.events.off(event, listener);
  }

  emit(event: DeviceEvent) {
    if (event !== 'memoryWarning') this.isInBackground = event === 'background';
    this.events.emit(event);
  }

  async inForeground() {
    if (this.isInBackground) await once(this.events, 'foreground');
  }

  tick() {
    this.ticks += 1;
  }
}
