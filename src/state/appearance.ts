import { type } from 'arktype';
import { defineSetting } from './settings/setting';

export const appearanceSetting = defineSetting(
  'appearance',
  type("'system' | 'light' | 'dark'"),
  'system',
);
