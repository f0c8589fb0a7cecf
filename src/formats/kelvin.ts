/** Files give a temperature either in kelvin or as an offset of −100…100, under one name. */
export const isKelvin = (temperature: number): boolean =>
  temperature >= 2000 && temperature <= 50_000;
