import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useApp } from '../state/app-context';
import { Progress } from '../ui/progress';

export const PickProgress = observer(function PickProgress(): ReactElement | null {
  const { picker } = useApp().library;
  if (!picker.progress) return null;
  const { done, total } = picker.progress;
  // The photo in hand counts as half done.
  const fraction = (done + 0.5) / total;
  if (total === 1) return <Progress label="Opening photo" fraction={fraction} />;
  return (
    <Progress
      label={`Opening photo ${done + 1} of ${total}`}
      fraction={fraction}
      onCancel={() => picker.cancel()}
    />
  );
});
