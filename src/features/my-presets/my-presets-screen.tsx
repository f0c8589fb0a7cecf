import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { countOf } from '../../domain/count-of';
import { useApp } from '../../state/app-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { goBack } from '../../views/go-back';
import { PresetTransfers } from '../../views/preset-transfers';
import { startImport } from '../../views/start-import';
import { CollectionMenu } from './collection-menu';
import { PresetBrowser } from './preset-browser';

export const MyPresetsScreen = observer(function MyPresetsScreen(): ReactElement {
  const { collection, importing } = useApp();
  const { damagedCount } = collection.stored;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const footer = (
    <>
      {damagedCount > 0 && (
        <Banner
          isFailure
          message={`${countOf(damagedCount, 'preset')} could not be read`}
          detail="Restore your backup, or import the file again."
        />
      )}
      <PresetTransfers />
      <Button
        kind="primary"
        label="Import"
        icon={Download}
        onPress={() => startImport(importing)}
      />
    </>
  );
  return (
    <Screen
      title="My Presets"
      layout="column"
      onBack={goBack}
      actions={<IconButton label="More" icon={Ellipsis} onPress={() => setIsMenuOpen(true)} />}
      footer={footer}
    >
      <PresetBrowser />
      {isMenuOpen && <CollectionMenu onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
});
