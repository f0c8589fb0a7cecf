import type { ReactElement } from 'react';
import { View } from 'react-native';
import { groupNames } from '../domain/collection/group-names';
import { groups, type Group } from '../domain/recipe/parameters';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';

interface Props {
  readonly offered?: readonly Group[];
  readonly chosen: readonly Group[];
  readonly onChange: (chosen: readonly Group[]) => unknown;
}

/** Which groups of adjustments go into a preset or onto the clipboard. */
export function GroupSwitches({ offered = groups, chosen, onChange }: Props): ReactElement {
  return (
    <View>
      <Text variant="label" tone="muted">
        Include
      </Text>
      {offered.map((group) => (
        <SwitchRow
          key={group}
          label={groupNames[group].label}
          detail={groupNames[group].holds}
          value={chosen.includes(group)}
          onChange={(isOn) =>
            onChange(offered.filter((each) => (each === group ? isOn : chosen.includes(each))))
          }
        />
      ))}
      {chosen.length === 0 && (
        <Text role="alert" variant="caption" tone="accent">
          Include at least one group
        </Text>
      )}
    </View>
  );
}
