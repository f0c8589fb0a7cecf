import type { TextStyle } from 'react-native';

const dark = {
  ground: '#0F0F0F',
  surface: '#1A1A1A',
  raised: '#2A2A2A',
  hairline: '#303030',
  track: '#505050',
  text: '#F4F4F4',
  muted: '#A6A6A6',
  accent: '#FF6F5E',
  accentFill: '#D02C1F',
  onAccent: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Colors = Readonly<typeof dark>;

const light: Colors = {
  ground: '#F2F2F2',
  surface: '#FFFFFF',
  raised: '#E7E7E7',
  hairline: '#DADADA',
  track: '#B9B9B9',
  text: '#161616',
  muted: '#5C5C5C',
  accent: '#B92216',
  accentFill: '#C4261A',
  onAccent: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

/** The colors that text and icons come in. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'surface';

/** For whatever lies on a photo, in both themes. */
export const onPhoto = {
  line: '#FFFFFF',
  faintLine: 'rgba(255, 255, 255, 0.5)',
  edge: 'rgba(0, 0, 0, 0.35)',
  shade: 'rgba(0, 0, 0, 0.62)',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { photo: 4, group: 14, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;
/** Lists, forms and sheets grow no wider on a tablet. */
export const COLUMN_WIDTH = 600;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '300' },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
