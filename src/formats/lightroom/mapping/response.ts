/**
 * How Lightroom's controls measure against ours, fitted to its renders of real presets.
 * `npm run samples` reports how close they come.
 */
export const response = {
  /** Steps of our slider for one step of Lightroom's. */
  gain: {
    shadows: 1,
    whites: 1,
    blacks: 1,
    temperature: 1,
    tint: 1,
    vibrance: 1,
    saturation: 1,
    bandSat: 1,
    bandLum: 1,
    grayMix: 1,
    toning: 1,
    clarity: 1,
    textureAsClarity: 0.25,
    textureAsSharpness: 0.3,
    sharpness: 0.4,
    vignette: 1,
    lensVignette: 0.4,
  },
  dehaze: {
    /** The share of a color's darkest channel that counts as haze. */
    veil: 0.7,
    /** Haze that even the darkest color is taken to have, in linear light. */
    floor: 0.02,
    /** How bright the haze itself is, where 1 is white. */
    airlight: 1.1,
    /** The power of the darkest channel that the haze follows. */
    falloff: 1,
    /** The share of the lost brightness that is given back. */
    brighten: 0,
    saturation: 0,
  },
};
