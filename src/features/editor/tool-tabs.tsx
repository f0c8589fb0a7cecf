import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dot } from '../../ui/dot';
import { Icon } from '../../ui/icon';
import { RevealingRow } from '../../ui/revealing-row';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { Touchable } from '../../ui/touchable';
import { MOST_GROWTH, useTextGrowth } from '../../ui/use-text-growth';
import { TAB_RAIL_WIDTH, TABS_HEIGHT } from './layout';
import type { PanelProps, Tool } from './tool';

/** Points. The first is what the tabs need on average when they all fit. */
const TAB_WIDTH = { snug: 46, scrolling: 56 };

/** Where the tabs do not all fit, the last in sight is cut in half: that shows there are more. */
function tabWidth(room: number, count: number): number {
  if (room >= count * TAB_WIDTH.snug) return TOUCH_TARGET;
  return room / (Math.floor(room / TAB_WIDTH.scrolling) + 0.5);
}

interface Props extends PanelProps {
  readonly tools: readonly Tool[];
  readonly open: Tool;
  readonly onOpen: (tool: Tool) => void;
  readonly upright: boolean;
}

export const ToolTabs = observer(function ToolTabs({
  editor,
  tools,
  open,
  onOpen,
  upright,
}: Props): ReactElement {
  const styles = useStyles();
  const growth = useTextGrowth();
  const minWidth = tabWidth(useWindowDimensions().width / growth, tools.length) * growth;
  const tabs = tools.map((tool) => {
    const tone = tool === open ? 'accent' : 'muted';
    const hasChanges = tool.hasChanges(editor.settled);
    return (
      <Touchable
        key={tool.name}
        role="tab"
        aria-label={tool.name}
        aria-selected={tool === open}
        accessibilityHint={hasChanges ? 'Holds changes' : undefined}
        onPress={() => onOpen(tool)}
        style={[styles.tab, { minWidth }]}
      >
        <View>
          <Icon icon={tool.icon} tone={tone} />
          {hasChanges && <Dot style={styles.dot} />}
        </View>
        <Text variant="label" tone={tone} maxFontSizeMultiplier={MOST_GROWTH} style={styles.label}>
          {tool.name}
        </Text>
      </Touchable>
    );
  });
  return upright ? (
    <ScrollView
      role="tablist"
      aria-label="Tools"
      showsVerticalScrollIndicator={false}
      style={styles.rail}
    >
      {tabs}
    </ScrollView>
  ) : (
    <RevealingRow
      role="tablist"
      aria-label="Tools"
      revealed={tools.indexOf(open)}
      style={styles.strip}
      contentContainerStyle={styles.spread}
    >
      {tabs}
    </RevealingRow>
  );
});

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1, borderColor: colors.hairline },
  spread: { flexGrow: 1 },
  rail: { flexGrow: 0, width: TAB_RAIL_WIDTH, borderLeftWidth: 1, borderColor: colors.hairline },
  tab: {
    height: TABS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
  },
  dot: { position: 'absolute', top: 0, right: -space.sm },
  // In capitals, the eight names would not fit across a phone.
  label: { textTransform: 'none', letterSpacing: 0, fontWeight: '500' },
}));
