import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import parts from '../../../assets/licenses.json';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ModalSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { goBack } from '../../views/go-back';

export function LicensesScreen(): ReactElement {
  const [opened, setOpened] = useState<(typeof parts)[number] | null>(null);
  return (
    <Screen title="Licenses" layout="column" onBack={goBack}>
      <FlashList
        data={parts}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            label={item.name}
            detail={item.license}
            leadsOn
            onPress={() => setOpened(item)}
          />
        )}
        contentContainerStyle={styles.list}
      />
      {opened && (
        <ModalSheet title={opened.name} onClose={() => setOpened(null)}>
          <Text variant="caption" selectable>
            {opened.text}
          </Text>
        </ModalSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.lg } });
