import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app-context';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { goBack } from '../../views/go-back';
import { PresetTransfers } from '../../views/preset-transfers';
import { startImport } from '../../views/start-import';
import { CollectionMenu } from './collection-menu';
import { CollectionWarnings } from './collection-warnings';
import { PresetBrowser } from './preset-browser';

export function MyPresetsScreen(): ReactElement {
  const { importing } = useApp();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const footer = (
    <>
      <CollectionWarnings />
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
}
