import Box from 'lucide-react-native/icons/box';
import File from 'lucide-react-native/icons/file';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReadableFile } from '../../domain/readable-file';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

export function FormatList(): ReactElement {
  return (
    <View>
      <ListRow
        icon={SlidersHorizontal}
        label="Lightroom presets"
        detail=".xmp, .lrtemplate, .dng, or a JPEG exported with its settings"
      />
      <ListRow icon={Box} label="LUTs" detail=".cube, up to 65 points" />
      <ListRow icon={File} label="Shared presets" detail=".mypreset" />
      <ListRow icon={FolderArchive} label="Whole packs" detail=".zip, just as you bought it" />
    </View>
  );
}

export function OfferedFiles({ files }: { readonly files: readonly ReadableFile[] }): ReactElement {
  return (
    <View>
      <Text tone="muted">Add to My Presets?</Text>
      {files.map(({ name }, index) => (
        <ListRow key={index} icon={File} label={name} />
      ))}
    </View>
  );
}
