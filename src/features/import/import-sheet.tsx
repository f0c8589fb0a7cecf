import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { useApp } from '../../state/app-context';
import { handedIn } from '../../state/handed-in';
import type { ImportStep } from '../../state/importing/importing';
import { Sheet } from '../../ui/sheet';
import { goBack } from '../../views/go-back';
import { ImportActions } from './import-actions';
import { FormatList, OfferedFiles } from './import-intro';
import { ResultList, summaryOf } from './result-list';

function contentOf(step: ImportStep): ReactElement | null {
  if (step.name === 'idle') return <FormatList />;
  if (step.name === 'offered') return <OfferedFiles files={step.files} />;
  return step.name === 'done' ? <ResultList results={step.results} /> : null;
}

export const ImportSheet = observer(function ImportSheet(): ReactElement {
  const { importing } = useApp();
  const { step } = importing;
  const hasOffer = handedIn.urls.length > 0 && step.name !== 'reading';
  useEffect(() => {
    if (hasOffer) void importing.offer(handedIn.take());
  }, [hasOffer, importing]);
  useEffect(() => () => importing.dismiss(), [importing]);

  return (
    <Sheet
      title={step.name === 'done' ? summaryOf(step.results) : 'Import presets'}
      onClose={goBack}
      footer={<ImportActions importing={importing} step={step} />}
    >
      {contentOf(step)}
    </Sheet>
  );
});
