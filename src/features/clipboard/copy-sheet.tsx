import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { groups, type Group } from '../../domain/recipe/parameters';
import { useApp } from '../../state/app-context';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { goBack } from '../../views/go-back';
import { GroupSwitches } from '../../views/group-switches';

export function CopySheet({ editId }: { readonly editId: string }): ReactElement {
  const { collection, library, notices } = useApp();
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<readonly Group[]>(groups);
  const [isCopying, setIsCopying] = useState(false);

  async function copy(): Promise<void> {
    setIsCopying(true);
    try {
      await collection.clipboard.copy((await library.read(editId)).recipe, chosen);
      if (navigation.isFocused()) goBack();
      notices.show({
        message: 'Adjustments copied',
        action: {
          label: 'Save as preset',
          run: () => router.navigate('/sheets/save-preset'),
        },
      });
    } catch (error) {
      setIsCopying(false);
      notices.fail(error, 'Couldn’t copy the adjustments');
    }
  }

  return (
    <Sheet
      title="Copy adjustments"
      onClose={goBack}
      footer={
        <Button
          kind="primary"
          label="Copy"
          disabled={isCopying || chosen.length === 0}
          onPress={copy}
        />
      }
    >
      <GroupSwitches chosen={chosen} onChange={setChosen} />
      <Text variant="caption" tone="muted">
        Crop and selective edits stay with this photo.
      </Text>
    </Sheet>
  );
}
