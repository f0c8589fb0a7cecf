import Maximize from 'lucide-react-native/icons/maximize';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { cropAction, type BatchAction } from '../../domain/library/batch-actions';
import { ActionMenu } from '../../ui/action-menu';

const shapes = [
  { aspect: '1:1', label: '1:1', detail: 'Square', icon: Square },
  { aspect: '4:5', label: '4:5', detail: 'Upright, for a feed', icon: RectangleVertical },
  { aspect: '9:16', label: '9:16', detail: 'Upright, for a story', icon: RectangleVertical },
  { aspect: '3:2', label: '3:2', detail: 'A classic print', icon: RectangleHorizontal },
  { aspect: '16:9', label: '16:9', detail: 'Widescreen', icon: RectangleHorizontal },
  { aspect: 'original', label: 'Original', detail: 'The whole photo', icon: Maximize },
];

interface Props {
  readonly onApply: (action: BatchAction) => unknown;
  readonly onClose: () => void;
}

export function BatchCropMenu({ onApply, onClose }: Props): ReactElement {
  const actions = shapes.map(({ aspect, ...row }) => ({
    ...row,
    run: (): unknown => onApply(cropAction(aspect)),
  }));
  return <ActionMenu title="Crop from the center" actions={actions} onClose={onClose} />;
}
