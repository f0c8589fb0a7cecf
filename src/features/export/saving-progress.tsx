import { useEffect, useState, type ReactElement } from 'react';
import { useApp } from '../../state/app-context';
import type { ExportProgress } from '../../state/export/export-run';
import { Progress } from '../../ui/progress';

/** Milliseconds. Cancel appears where Save was, so it waits until a double tap is over. */
const CANCEL_DELAY = 350;

interface Props extends ExportProgress {
  readonly onCancel: () => void;
}

export function SavingProgress({ place, count, fraction, onCancel }: Props): ReactElement {
  const { clock } = useApp().services;
  const [canCancel, setCanCancel] = useState(false);
  useEffect(() => clock.after(CANCEL_DELAY, () => setCanCancel(true)), [clock]);
  const label = count > 1 ? `Saving ${place} of ${count}` : 'Saving';
  return <Progress label={label} fraction={fraction} onCancel={canCancel ? onCancel : undefined} />;
}
