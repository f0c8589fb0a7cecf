/** What importing a bundled file gives. Each bundler has its own form, so only a host reads it. */
export type BundledAsset = number | string;

export interface Assets {
  read(asset: BundledAsset): Promise<Uint8Array>;
}
