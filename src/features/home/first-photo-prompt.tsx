import type { ReactElement } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { examples } from '../../state/scenes/examples';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { HomeBanners } from './home-banners';

const PRINT = { width: 124, height: 164 };

/** From the back to the front. */
const prints = [
  { name: 'autumn', transform: [{ translateX: -70 }, { translateY: 12 }, { rotate: '-10deg' }] },
  { name: 'mountains', transform: [{ translateX: 70 }, { translateY: 12 }, { rotate: '10deg' }] },
  { name: 'sunset', transform: [] },
] as const;

/** Home's empty state. */
export function FirstPhotoPrompt(): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      <HomeBanners />
      <View style={styles.prompt}>
        <View aria-hidden style={styles.fan}>
          {prints.map(({ name, transform }) => (
            <Image key={name} source={examples[name].asset} style={[styles.print, { transform }]} />
          ))}
        </View>
        <Text role="heading" variant="title" centered>
          Pick a photo to start
        </Text>
        <Text tone="muted" centered style={styles.detail}>
          Or pick several, and give the whole series one look. Your originals are never changed.
        </Text>
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flexGrow: 1 },
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  fan: { ...PRINT, marginBottom: space.xxl + space.lg },
  print: {
    ...PRINT,
    position: 'absolute',
    borderRadius: radius.photo + 3,
    borderWidth: 3,
    borderColor: colors.ground,
  },
  detail: { maxWidth: 320 },
}));
