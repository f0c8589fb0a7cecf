import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setStrength } from '../../../../domain/recipe/applying';
import { strengthParameter } from '../../../../domain/recipe/parameters';
import { IconButton } from '../../../../ui/icon-button';
import { space } from '../../../../ui/theme';
import { EditorSlider } from '../../recipe-slider';
import type { PanelProps } from '../../tool';

interface Props extends PanelProps {
  readonly onDone: () => void;
}

export function StrengthRow({ editor, onDone }: Props): ReactElement {
  return (
    <>
      <View style={styles.slider}>
        <EditorSlider
          editor={editor}
          control="presetStrength"
          range={strengthParameter}
          read={(recipe) => recipe.presetStrength}
          write={setStrength}
        />
      </View>
      <IconButton label="Done" icon={Check} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, paddingHorizontal: space.lg } });
