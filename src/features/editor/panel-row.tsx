import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ChipRow, type ChipRowProps } from '../../ui/chip';
import { isRoomy } from './layout';

/** A row of choices in a panel. On a tablet or a desktop, all of them are in sight. */
export function PanelRow(props: ChipRowProps): ReactElement {
  return <ChipRow {...props} wraps={isRoomy(useWindowDimensions())} />;
}
