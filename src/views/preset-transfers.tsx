import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { countOf } from '../domain/count-of';
import { useApp } from '../state/app-context';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Progress } from '../ui/progress';

/** The export or Restore that is under way, if any. */
export const PresetTransfers = observer(function PresetTransfers(): ReactElement {
  const { progress } = useApp().presetSharing;
  const { restoring } = useApp().backup;
  return (
    <>
      {progress && (
        <Progress label="Exporting…" fraction={progress.fraction} onCancel={progress.cancel} />
      )}
      {restoring && (
        <Banner message="Restoring…" detail={`${countOf(restoring.readCount, 'preset')} read`}>
          <Button compact kind="plain" label="Cancel" onPress={restoring.cancel} />
        </Banner>
      )}
    </>
  );
});
