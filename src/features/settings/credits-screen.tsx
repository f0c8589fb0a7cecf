import type { ReactElement } from 'react';
import { keysOf } from '../../domain/records';
import { examples } from '../../state/scenes/examples';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { goBack } from '../../views/go-back';

const SOURCE =
  'From the Lomiri wallpapers 16.04, resized, and shown with presets applied. The licenses are at ' +
  'creativecommons.org/licenses/by/4.0 and creativecommons.org/publicdomain/zero/1.0.';

export function CreditsScreen(): ReactElement {
  return (
    <Screen title="Photo credits" onBack={goBack}>
      <Section footnote={SOURCE}>
        {keysOf(examples).map((name) => (
          <ListRow
            key={name}
            label={name[0].toUpperCase() + name.slice(1)}
            detail={`${examples[name].author} · ${examples[name].license}`}
          />
        ))}
      </Section>
    </Screen>
  );
}
