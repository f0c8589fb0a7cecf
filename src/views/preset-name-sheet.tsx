import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { nameProblem } from '../domain/collection/names';
import { problemOf, type Problem } from '../domain/refusal';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';
import { goBack } from './go-back';

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly initialName?: string;
  readonly canSave?: boolean;
  /** The sheet closes when this succeeds, and stays with the cause when it fails. */
  readonly onSave: (name: string) => Promise<void>;
}

export function PresetNameSheet({
  title,
  initialName = '',
  canSave = true,
  onSave,
  children,
}: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const [wasTried, setWasTried] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const [failure, setFailure] = useState<Problem | null>(null);
  const isSaving = useRef(false);
  const navigation = useNavigation();

  usePreventRemove(name !== initialName, ({ data }) => {
    if (isLeaving || isSaving.current) navigation.dispatch(data.action);
    else setIsLeaving(true);
  });

  function save(): void {
    setWasTried(true);
    if (isSaving.current || !canSave || nameProblem(name)) return;
    isSaving.current = true;
    onSave(name).then(
      () => navigation.isFocused() && goBack(),
      (error: unknown) => {
        isSaving.current = false;
        setFailure(problemOf(error, 'Couldn’t save the preset'));
      },
    );
  }

  const footer = (
    <>
      {failure && <Banner isFailure {...failure} />}
      {isLeaving && (
        <Banner message="Close without saving?">
          <Button compact kind="plain" label="Discard" onPress={goBack} />
        </Banner>
      )}
      <Button kind="primary" label="Save" disabled={!canSave} onPress={save} />
    </>
  );
  return (
    <Sheet title={title} onClose={goBack} footer={footer}>
      <TextField
        label="Name"
        value={name}
        error={wasTried || name.trim() !== '' ? nameProblem(name) : null}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(typed) => {
          setName(typed);
          setIsLeaving(false);
        }}
        onSubmitEditing={save}
      />
      {children}
    </Sheet>
  );
}
