import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { PanelProps, Tool } from './tool';

interface Props extends PanelProps {
  readonly tool: Tool;
}

const ResetButton = observer(function ResetButton({ editor, tool }: Props): ReactElement {
  const hasChanges = tool.hasChanges(editor.settled);
  return (
    <Touchable
      aria-label={`Reset ${tool.name}`}
      disabled={!hasChanges}
      onPress={() => editor.change((recipe) => tool.reset(recipe))}
      style={styles.reset}
    >
      <Text variant="caption" strong tone={hasChanges ? 'accent' : 'text'}>
        Reset
      </Text>
    </Touchable>
  );
});

export function ToolPanel({ editor, tool }: Props): ReactElement {
  return (
    <View role="tabpanel" style={styles.fill}>
      <View style={styles.header}>
        <View style={styles.fill}>
          {tool.Header ? (
            <tool.Header editor={editor} />
          ) : (
            <Text variant="label" tone="muted" style={styles.name}>
              {tool.name}
            </Text>
          )}
        </View>
        <ResetButton editor={editor} tool={tool} />
      </View>
      <View style={styles.fill}>
        <tool.Panel editor={editor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  name: { paddingLeft: space.lg },
  reset: { justifyContent: 'center', paddingLeft: space.md, paddingRight: space.lg },
});
