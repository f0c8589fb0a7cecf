export type DeviceEvent = 'background' | 'foreground' | 'memoryWarning';

export interface Device {
  readonly appVersion: string;
  /** Whether a job that needs this many bytes is likely to get the app killed. */
  isMemoryLow(neededBytes: number): Promise<boolean>;
  /** Returns the function that stops listening. */
  on(event: DeviceEvent, listener: () => void): () => void;
  /** Resolves once the app is on screen. Until then iOS lets it draw nothing on the GPU. */
  inForeground(): Promise<void>;
  /** The light haptic of a control passing a detent. */
  tick(): void;
}
