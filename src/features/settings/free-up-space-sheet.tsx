import type { ReactElement } from 'react';
import { countOf } from '../../domain/count-of';
import { formatFileSize } from '../../domain/file-size';
import { bytesOf, type FileSet, type StorageUse } from '../../state/library/storage-use';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ModalSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface Props {
  readonly use: StorageUse;
  /** Given the copies to remove besides the spare ones. */
  readonly onFree: (unchecked: FileSet) => unknown;
  readonly onClose: () => void;
}

const photosIn = (copies: FileSet): string =>
  countOf(new Set(copies.map(({ name }) => name)).size, 'photo');

export function FreeUpSpaceSheet({ use, onFree, onClose }: Props): ReactElement {
  const { spareCopies, soleCopies } = use;
  const allCopies = [...spareCopies, ...soleCopies];
  const buttons = (
    <>
      {spareCopies.length > 0 && (
        <Button
          kind="primary"
          label={`Free up ${formatFileSize(bytesOf(spareCopies))}`}
          onPress={() => onFree([])}
        />
      )}
      {soleCopies.length > 0 && (
        <Button
          label={`Remove all copies (${formatFileSize(bytesOf(allCopies))})`}
          onPress={() => onFree(soleCopies)}
        />
      )}
    </>
  );
  return (
    <ModalSheet title="Free up space" onClose={onClose} footer={buttons}>
      {spareCopies.length > 0 && (
        <Text tone="muted">
          This removes the app’s copy of {photosIn(spareCopies)}. Your edits stay, and each gets its
          photo from your library when you open it.
        </Text>
      )}
      {soleCopies.length > 0 && (
        <Banner
          message={`${photosIn(soleCopies)} can’t be fetched again`}
          detail="If you remove all copies, you will need to pick these again with Find photos. Check first that they are still in your library, unchanged."
        />
      )}
    </ModalSheet>
  );
}
