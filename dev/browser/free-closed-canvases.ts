/**
 * Skia's web view gives up its WebGL context on closing, but leaves it in CanvasKit's table. That
 * would keep the context's buffers, and the whole closed screen around it, in memory for good.
 */
export function freeClosedCanvases(): void {
  const getContext = CanvasKit.GetWebGLContext.bind(CanvasKit);
  CanvasKit.GetWebGLContext = (canvas, options): number => {
    const handle = getContext(canvas, options);
    canvas.addEventListener('webglcontextlost', () => {
      if (canvas instanceof HTMLElement && !canvas.isConnected) CanvasKit.deleteContext(handle);
    });
    return handle;
  };
}
