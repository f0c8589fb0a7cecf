import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { onPhoto } from '../../ui/theme';

interface Props {
  /** SVG path data, in the overlay's points. */
  readonly lines: string;
  readonly faintLines?: string;
}

/** White lines with a dark edge, which show on any photo. */
export function GuideLines({ lines, faintLines = '' }: Props): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" fill="none" style={StyleSheet.absoluteFill}>
      <Path d={faintLines} stroke={onPhoto.faintLine} />
      <Path d={lines} stroke={onPhoto.edge} strokeWidth={3} />
      <Path d={lines} stroke={onPhoto.line} strokeWidth={1.25} strokeLinecap="square" />
    </Svg>
  );
}
