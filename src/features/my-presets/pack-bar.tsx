import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../domain/count-of';
import type { Preset } from '../../domain/preset';
import { useApp } from '../../state/app-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { deletePresets } from './preset-commands';

export function PackBar({ presets }: { readonly presets: readonly Preset[] }): ReactElement {
  const app = useApp();
  return (
    <View style={styles.bar}>
      <Text variant="label" tone="muted">
        {countOf(presets.length, 'preset')}
      </Text>
      <Button
        compact
        kind="plain"
        label="Delete pack"
        icon={Trash}
        onPress={() => deletePresets(app, presets)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
});
