import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, type ReactElement } from 'react';
import { EditUnavailable } from '../../domain/library/edit-fault';
import { problemOf } from '../../domain/refusal';
import { useApp } from '../../state/app-context';
import type { Editable } from '../../state/editing/editor-store';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Waiting } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { goBack } from '../../views/go-back';
import { useOpened } from '../../views/use-opened';
import { EditFaultView } from './edit-fault-view';
import { Workspace } from './workspace';

interface FailureProps {
  readonly id: string;
  readonly error: unknown;
  readonly retry: () => void;
}

function Failure({ id, error, retry }: FailureProps): ReactElement {
  if (error instanceof EditUnavailable) {
    return <EditFaultView editId={id} fault={error.fault} onRetry={retry} />;
  }
  const { message, detail } = problemOf(error, 'Couldn’t open the editor');
  return (
    <EmptyState icon={ImageOff} title={message} detail={detail}>
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}

export function EditorScreen({ kind, id }: Pick<Editable, 'kind' | 'id'>): ReactElement {
  const { editing } = useApp();
  const editor = useOpened(
    useCallback(
      () => (kind === 'edit' ? editing.openEdit(id) : editing.openPreset(id)),
      [editing, kind, id],
    ),
  );
  if (editor.state === 'open') return <Workspace editor={editor.value} />;
  return (
    <Screen title="Editor" onBack={goBack}>
      {editor.state === 'failed' ? <Failure id={id} {...editor} /> : <Waiting label="Opening" />}
    </Screen>
  );
}
