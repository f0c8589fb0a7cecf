export interface Identity {
  /** SHA-256 in lower-case hex: the name of an immutable file. */
  hash(bytes: Uint8Array): Promise<string>;
  /** A random UUID. */
  newId(): string;
}
