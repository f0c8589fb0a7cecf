import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../domain/count-of';
import { useApp } from '../../state/app-context';
import { appearanceSetting } from '../../state/appearance';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { space } from '../../ui/theme';
import { goBack } from '../../views/go-back';
import { PresetTransfers } from '../../views/preset-transfers';
import { AboutSection } from './about-section';
import { BackupSection } from './backup-section';
import { StorageSection } from './storage-section';

const appearances = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export const SettingsScreen = observer(function SettingsScreen(): ReactElement {
  const { backup, collection, notices, presetSharing, settings } = useApp();
  return (
    <Screen
      title="Settings"
      onBack={goBack}
      footer={(presetSharing.isExporting || backup.isRestoring) && <PresetTransfers />}
    >
      <Section title="Appearance">
        <View style={styles.appearance}>
          <Segmented
            label="Appearance"
            options={appearances}
            value={settings.get(appearanceSetting)}
            onChange={(appearance) =>
              settings
                .set(appearanceSetting, appearance)
                .catch((error: unknown) => notices.fail(error, 'Couldn’t change the appearance'))
            }
          />
        </View>
      </Section>
      <Section title="Presets">
        <ListRow
          icon={SwatchBook}
          label="My Presets"
          detail={countOf(collection.custom.length, 'preset')}
          leadsOn
          onPress={() => router.navigate('/my-presets')}
        />
        <ListRow
          icon={Share}
          label="Export all presets"
          detail="One zip, with favorites and packs"
          disabled={collection.custom.length === 0}
          onPress={() => presetSharing.shareAll(collection.custom)}
        />
      </Section>
      <BackupSection />
      <StorageSection />
      <AboutSection />
    </Screen>
  );
});

const styles = StyleSheet.create({ appearance: { paddingVertical: space.md } });
