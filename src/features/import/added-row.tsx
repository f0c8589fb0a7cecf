import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { fileNameOf } from '../../formats/file-name';
import type { AddedFile } from '../../state/importing/import-files';
import { Icon } from '../../ui/icon';
import { Touchable } from '../../ui/touchable';
import { PresetThumbnail } from '../../views/preset-thumbnail';
import { ReportView, tallyOf } from './report-view';
import { PICTURE_SIZE, ResultRow } from './result-row';

interface Props extends AddedFile {
  readonly startsOpen: boolean;
}

/** A new preset. One from another app opens to its report. */
export function AddedRow({ file, preset, report, startsOpen }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(startsOpen);
  const picture = <PresetThumbnail preset={preset} size={PICTURE_SIZE} />;
  if (!report) return <ResultRow picture={picture} title={preset.name} detail={fileNameOf(file)} />;
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <ResultRow
          picture={picture}
          title={preset.name}
          detail={tallyOf(report) || 'Resets its sliders'}
        >
          <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="muted" size={18} />
        </ResultRow>
      </Touchable>
      {isOpen && <ReportView report={report} />}
    </>
  );
}
