import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EdgeFade } from '../../ui/edge-fade';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { Touchable } from '../../ui/touchable';
import { isRoomy } from './layout';
import type { PanelProps, Tool } from './tool';

interface Props extends PanelProps {
  readonly tool: Tool;
}

const ResetButton = observer(function ResetButton({ editor, tool }: Props): ReactElement {
  const styles = useStyles();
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
  const styles = useStyles();
  const wraps = isRoomy(useWindowDimensions());
  return (
    <View role="tabpanel" style={styles.fill}>
      <View style={styles.header}>
        <View style={styles.heading}>
          {tool.Header ? (
            <tool.Header editor={editor} />
          ) : (
            <Text variant="label" tone="muted" style={styles.name}>
              {tool.name}
            </Text>
          )}
          {!wraps && <EdgeFade />}
        </View>
        {tool.Header && !wraps && <View style={styles.divider} />}
        <ResetButton editor={editor} tool={tool} />
      </View>
      <View style={styles.fill}>
        <tool.Panel editor={editor} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  name: { paddingLeft: space.lg },
  reset: { justifyContent: 'center', paddingLeft: space.md, paddingRight: space.lg },
  divider: { width: 1, alignSelf: 'stretch', marginVertical: 6, backgroundColor: colors.hairline },
}));
