import { EventEmitter } from 'node:events';
import type { Device, DeviceEvent } from '../../src/ports/device';

export class FakeDevice implements Device {
  readonly appVersion = '1.0.0';
  freeBytes = Infinity;
  ticks = 0;
  private readonly events = new EventEmitter().setMaxListeners(0);

  async isMemoryLow(neededBytes: number) {
    return neededBytes > this.freeBytes;
  }

  on(event: DeviceEvent, listener: () => void) {
    this.events.on(event, listener);
    return () => void this.events.off(event, listener);
  }

  emit(event: DeviceEvent) {
    this.events.emit(event);
  }

  tick() {
    this.ticks += 1;
  }
}
