import type { GrDirectContext } from 'canvaskit-wasm';

/** Skia's side of each WebGL context, by the handle in CanvasKit's table. */
const skiaContexts = new Map<number, GrDirectContext | null>();

/**
 * Skia's side goes first. Left to the garbage collector, it would clean up in whichever WebGL
 * context was current by then, and the next render there would draw nothing.
 */
function free(handle: number): void {
  const skiaContext = skiaContexts.get(handle);
  skiaContexts.delete(handle);
  skiaContext?.releaseResourcesAndAbandonContext();
  skiaContext?.delete();
  CanvasKit.deleteContext(handle);
}

/**
 * Skia's web view gives up its WebGL context on closing, but leaves it in CanvasKit's table. That
 * would keep the context's buffers, and the whole closed screen around it, in memory for good.
 */
export function freeClosedCanvases(): void {
  const getContext = CanvasKit.GetWebGLContext.bind(CanvasKit);
  const makeSkiaContext = CanvasKit.MakeWebGLContext.bind(CanvasKit);
  CanvasKit.GetWebGLContext = (canvas, options): number => {
    const handle = getContext(canvas, options);
    canvas.addEventListener('webglcontextlost', () => {
      if (canvas instanceof HTMLElement && !canvas.isConnected) free(handle);
    });
    return handle;
  };
  CanvasKit.MakeWebGLContext = (handle): GrDirectContext | null => {
    const skiaContext = makeSkiaContext(handle);
    skiaContexts.set(handle, skiaContext);
    return skiaContext;
  };
}
