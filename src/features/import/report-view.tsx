import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportReport, ReportLine } from '../../formats/imported-preset';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';

const fates = [
  { fate: 'carried', title: 'Carried over', icon: Check },
  { fate: 'approximated', title: 'Approximated', icon: EqualApproximately },
  { fate: 'leftOut', title: 'Left out', icon: CircleSlash },
] as const;

const fatesIn = (report: ImportReport): (typeof fates)[number][] =>
  fates.filter(({ fate }) => report[fate].length > 0);

/** "12 carried over · 2 left out" */
export const tallyOf = (report: ImportReport): string =>
  fatesIn(report)
    .map(({ fate, title }) => `${report[fate].length} ${title.toLowerCase()}`)
    .join(' · ');

/** Settings that share a note share a paragraph. */
function paragraphsOf(lines: readonly ReportLine[]): ReportLine[] {
  return [...new Set(lines.map(({ note }) => note))].map((note) => ({
    note,
    setting: lines.flatMap((line) => (line.note === note ? line.setting : [])).join(', '),
  }));
}

export function ReportView({ report }: { readonly report: ImportReport }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.report}>
      {fatesIn(report).map(({ fate, title, icon }) => (
        <View key={fate} style={styles.fate}>
          <View style={styles.heading}>
            <Icon icon={icon} size={14} tone="muted" />
            <Text role="heading" variant="label" tone="muted">
              {title}
            </Text>
          </View>
          {paragraphsOf(report[fate]).map(({ setting, note }) => (
            <Text key={setting} variant="caption">
              {setting}.
              {note !== undefined && <Text variant="caption" tone="muted">{` ${note}.`}</Text>}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  report: {
    gap: space.lg,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.group,
    backgroundColor: colors.ground,
  },
  fate: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
