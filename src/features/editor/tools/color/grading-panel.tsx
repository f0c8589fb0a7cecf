import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { oneValue } from '../../../../domain/recipe/values';
import { ColorWheel } from '../../../../ui/color-wheel';
import { space } from '../../../../ui/theme';
import { RecipeSlider } from '../../recipe-slider';
import type { PanelProps } from '../../tool';

interface WheelProps extends PanelProps {
  readonly tones: 'shadows' | 'highlights';
  readonly label: string;
}

const TintWheel = observer(function TintWheel({ editor, tones, label }: WheelProps): ReactElement {
  const path = `grading.${tones}` as const;
  return (
    <ColorWheel
      label={label}
      value={computed(() => editor.recipe.grading[tones]).get()}
      onStart={() => editor.beginGesture(path)}
      onChange={(tint) => editor.set(oneValue(path, tint))}
      onEnd={() => editor.endGesture()}
    />
  );
});

export function GradingPanel({ editor }: PanelProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <View style={styles.wheels}>
        <TintWheel editor={editor} tones="shadows" label="Shadows" />
        <TintWheel editor={editor} tones="highlights" label="Highlights" />
      </View>
      <RecipeSlider editor={editor} path="grading.balance" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingHorizontal: space.lg },
  // A low panel scrolls before its wheels get too small for a thumb to aim in.
  wheels: { flex: 1, minHeight: 112, maxHeight: 184, flexDirection: 'row', gap: space.lg },
});
