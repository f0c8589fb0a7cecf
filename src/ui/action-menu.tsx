import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { ListRow } from './list-row';
import { ModalSheet } from './sheet';

export interface MenuAction {
  readonly label: string;
  readonly detail?: string;
  readonly icon: LucideIcon;
  readonly run: () => unknown;
  readonly destructive?: boolean;
  readonly disabled?: boolean;
}

interface Props {
  readonly title: string;
  readonly actions: readonly MenuAction[];
  readonly onClose: () => void;
}

/** A sheet of things to do. Choosing one closes it. */
export function ActionMenu({ title, actions, onClose }: Props): ReactElement {
  const [chosen, setChosen] = useState<MenuAction | null>(null);
  const finish = (action: MenuAction): void => {
    onClose();
    action.run();
  };
  // iOS drops a picker or a share sheet that is presented while this one is still leaving.
  const choose = Platform.OS === 'ios' ? setChosen : finish;
  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      visible={!chosen}
      onDismiss={() => chosen && finish(chosen)}
    >
      <View>
        {actions.map(({ run, destructive, ...row }) => (
          <ListRow
            key={row.label}
            {...row}
            tone={destructive ? 'accent' : 'text'}
            onPress={() => choose({ ...row, run })}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
