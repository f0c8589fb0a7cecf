import type { SkRuntimeEffect, SkShader } from '@shopify/react-native-skia';
import type { Pass } from './layer';
import { shaderTextOf, uniformsOf } from './shader-text';
import type { SkiaApi } from './skia';

interface Program {
  readonly effect: SkRuntimeEffect;
  /** The numbers that a fixed pass has in its text. */
  readonly constants: string;
}

/** Compiles a shader once for each set of steps. */
export class Programs {
  private readonly compiled = new Map<string, Program>();

  constructor(private readonly skia: SkiaApi) {}

  /** `samplers` are for `inputsOf(pass)`, in order. */
  shaderOf(pass: Pass, samplers: SkShader[]): SkShader {
    const uniforms = pass.isFixed ? [] : uniformsOf(pass);
    return this.effectOf(pass).makeShaderWithChildren(uniforms, samplers);
  }

  dispose(): void {
    this.compiled.forEach(({ effect }) => effect.dispose());
    this.compiled.clear();
  }

  private effectOf(pass: Pass): SkRuntimeEffect {
    const names = pass.steps.map((step) => step.name).join(', ');
    const [key, constants] = pass.isFixed
      ? [`fixed ${names}`, uniformsOf(pass).join()]
      : [names, ''];
    const known = this.compiled.get(key);
    if (known?.constants === constants) return known.effect;
    const effect = this.skia.RuntimeEffect.Make(shaderTextOf(pass));
    if (!effect) throw new Error(`The shader for ${names} does not compile`);
    known?.effect.dispose();
    this.compiled.set(key, { effect, constants });
    return effect;
  }
}
