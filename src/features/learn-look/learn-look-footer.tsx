import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { nameProblem } from '../../domain/collection/names';
import { useApp } from '../../state/app-context';
import type { LookLearning } from '../../state/learning/look-learning';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Progress } from '../../ui/progress';
import { goBack } from '../../views/go-back';

interface Props {
  readonly learning: LookLearning;
  readonly name: string;
}

export const LearnLookFooter = observer(function LearnLookFooter({
  learning,
  name,
}: Props): ReactElement {
  const { notices } = useApp();
  const { step, photos } = learning;

  async function save(): Promise<void> {
    try {
      const saved = await learning.save(name);
      if (!saved) return;
      notices.show({ message: `“${saved.name}” saved to My Presets` });
      goBack();
    } catch (error) {
      notices.fail(error, 'Couldn’t save the preset');
    }
  }

  if (step.name === 'working') {
    return (
      <Progress
        label="Reading the colors…"
        fraction={step.fraction}
        onCancel={() => learning.cancel()}
      />
    );
  }
  if (step.name === 'learned') {
    return (
      <Button
        kind="primary"
        label="Save Preset"
        disabled={nameProblem(name) !== null}
        onPress={save}
      />
    );
  }
  if (step.failure) return <Banner isFailure {...step.failure} />;
  return (
    <Button
      kind="primary"
      label="Learn the look"
      disabled={!photos.before || !photos.after}
      onPress={() => learning.learn()}
    />
  );
});
