import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../state/app-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { space } from '../../ui/theme';
import { findPhotos } from '../../views/picking';

/** What stands between the user and their photos, with the way round it. */
export const HomeBanners = observer(function HomeBanners(): ReactElement | null {
  const { library, services } = useApp();
  const isLimited = library.picker.access === 'limited';
  const { hasLostCopies } = library.availability;
  if (!isLimited && !hasLostCopies) return null;

  return (
    <View style={styles.banners}>
      {isLimited && (
        <Banner
          message="Photo access is limited"
          detail="The app sees only the photos that you pick."
        >
          <Button
            compact
            kind="plain"
            label="Open Settings"
            onPress={() => services.photoLibrary.openSettings()}
          />
        </Banner>
      )}
      {hasLostCopies && (
        <Banner message="Some photos are not on this device" detail="Their edits are safe.">
          <Button compact kind="plain" label="Find photos" onPress={() => findPhotos(library)} />
        </Banner>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  banners: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
