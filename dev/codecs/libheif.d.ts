declare module 'libheif-js/wasm-bundle' {
  interface HeifImage {
    get_width(): number;
    get_height(): number;
    is_primary(): boolean;
    display(target: ImageData, done: (filled: ImageData | null) => void): void;
    free(): void;
  }

  interface HeifDecoder {
    /** The context that `decode` made. */
    readonly decoder: unknown;
    decode(bytes: Uint8Array): HeifImage[];
  }

  const libheif: {
    HeifDecoder: new () => HeifDecoder;
    heif_context_free(context: unknown): void;
  };
  export default libheif;
}
