import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typeScale, type Tone } from './theme';
import { useColors } from './theme-context';

/** Text follows the system's size up to twice its own, as WCAG asks. */
const LARGEST_TEXT = 2;

interface Props extends TextProps {
  readonly variant?: keyof typeof typeScale;
  readonly tone?: Tone;
  readonly strong?: boolean;
  readonly centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  strong,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT}
      {...rest}
      style={[
        styles.figures,
        styles[variant],
        strong && styles.strong,
        centered && styles.centered,
        { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  figures: { fontVariant: ['tabular-nums'] },
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
