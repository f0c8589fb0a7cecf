/**
 * Skia's web view tags its canvas Display P3 while it draws sRGB numbers, so 204,51,51 would show
 * as 222,24,41. The view has no setting for this, so every WebGL canvas keeps its default.
 */
export function keepCanvasesSrgb(): void {
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
    set: () => undefined,
  });
}
