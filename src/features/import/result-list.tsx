import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { countOf } from '../../domain/count-of';
import { fileNameOf } from '../../formats/file-name';
import type { ImportResults } from '../../state/importing/import-files';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { AddedRow } from './added-row';
import { ResultRow } from './result-row';

/** A pack may give thousands of rows, each with a thumbnail to render. */
const ROWS_PER_PAGE = 30;

export const summaryOf = ({ added }: ImportResults): string =>
  added.length > 0 ? `${countOf(added.length, 'preset')} imported` : 'Nothing imported';

function overviewOf({ added, refused, skipped }: ImportResults): string {
  const packs = [...new Set(added.flatMap(({ preset }) => preset.pack ?? []))];
  const sentences = [
    packs.length === 1 && `Pack: ${packs[0]}.`,
    packs.length > 1 && `${countOf(packs.length, 'pack')}.`,
    added.length > 0 && refused.length > 0 && `${countOf(refused.length, 'file')} refused.`,
    skipped.length > 0 && `${countOf(skipped.length, 'duplicate')} skipped.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Refusals first, so that a long pack cannot bury them. */
const rowsOf = ({ added, refused, skipped }: ImportResults): ReactElement[] => [
  ...refused.map(({ file, problem }, index) => (
    <ResultRow
      key={`refused ${index}`}
      picture={<Icon icon={CircleAlert} tone="accent" />}
      overline={fileNameOf(file)}
      title={problem.message}
      detail={problem.detail}
    />
  )),
  ...added.map((file) => (
    <AddedRow key={file.preset.id} {...file} startsOpen={added.length === 1} />
  )),
  ...skipped.map(({ file, reason }, index) => (
    <ResultRow
      key={`skipped ${index}`}
      picture={<Icon icon={Copy} tone="muted" />}
      title={fileNameOf(file)}
      detail={reason}
    />
  )),
];

export function ResultList({ results }: { readonly results: ImportResults }): ReactElement {
  const [shown, setShown] = useState(ROWS_PER_PAGE);
  const overview = overviewOf(results);
  const rows = rowsOf(results);
  return (
    <View role={results.added.length > 0 ? 'status' : 'alert'} aria-live="polite">
      {overview !== '' && (
        <Text variant="caption" tone="muted">
          {overview}
        </Text>
      )}
      {rows.slice(0, shown)}
      {rows.length > shown && (
        <Button kind="plain" label="Show more" onPress={() => setShown(shown * 2)} />
      )}
    </View>
  );
}
