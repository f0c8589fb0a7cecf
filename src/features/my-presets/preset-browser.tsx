import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { searchPresets } from '../../domain/collection/search';
import { useApp } from '../../state/app-context';
import { Chip, ChipRow } from '../../ui/chip';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { EmptyShelf } from './empty-shelf';
import { PackBar } from './pack-bar';
import { PresetList } from './preset-list';
import { managerShelves } from './shelves';

/** The search field, the chips, and the presets that they leave. */
export const PresetBrowser = observer(function PresetBrowser(): ReactElement {
  const [query, setQuery] = useState('');
  const [shelfKey, setShelfKey] = useState<string>();
  const shelves = managerShelves(useApp());
  const shelf = shelves.find(({ key }) => key === shelfKey) ?? shelves[0];
  const settledQuery = useDeferredValue(query);
  const found = useMemo(
    () => searchPresets(shelf.presets, settledQuery),
    [shelf.presets, settledQuery],
  );
  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Search presets"
          placeholder="Search"
          icon={Search}
          value={query}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="always"
          enterKeyHint="search"
          onChangeText={setQuery}
        />
      </View>
      <ChipRow revealed={shelves.indexOf(shelf)}>
        {shelves.map(({ key, name }) => (
          <Chip
            key={key}
            label={name}
            selected={key === shelf.key}
            onPress={() => setShelfKey(key)}
          />
        ))}
      </ChipRow>
      {shelf.kind === 'pack' && <PackBar presets={shelf.presets} />}
      {found.length > 0 ? (
        <PresetList key={shelf.key} presets={found} />
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fill}
        >
          <EmptyShelf shelf={shelf} onClearSearch={() => setQuery('')} />
        </ScrollView>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  fill: { flexGrow: 1 },
});
