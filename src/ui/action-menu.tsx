import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  return (
    <ModalSheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ run, destructive, ...row }) => (
          <ListRow
            key={row.label}
            {...row}
            tone={destructive ? 'accent' : 'text'}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
