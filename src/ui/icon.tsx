import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from './theme';
import { useColors } from './theme-context';

interface Props {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly size?: number;
  readonly filled?: boolean;
}

export function Icon({ icon: Glyph, tone = 'text', size = 22, filled }: Props): ReactElement {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Glyph
        color={color}
        fill={filled ? color : 'none'}
        size={size}
        strokeWidth={1.6}
        absoluteStrokeWidth
      />
    </View>
  );
}
