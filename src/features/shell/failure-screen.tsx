import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { Problem } from '../../domain/refusal';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

interface Props {
  readonly problem: Problem;
  readonly wayOut: string;
  readonly onPress: () => void;
}

export function FailureScreen({ problem, wayOut, onPress }: Props): ReactElement {
  return (
    <EmptyState icon={CircleAlert} title={problem.message} detail={problem.detail}>
      <Button kind="primary" label={wayOut} onPress={onPress} />
    </EmptyState>
  );
}
