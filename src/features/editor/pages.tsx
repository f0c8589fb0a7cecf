import { action, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/chip';
import { PanelRow } from './panel-row';
import { perEditor, type OverlayProps, type PanelProps, type Tool } from './tool';

export type Page = Pick<Tool, 'name' | 'Panel' | 'Overlay' | 'preview' | 'hasChanges'> & {
  readonly shortName?: string;
};

/** The parts of a tool that has several pages, with a chip for each. */
export function pages(
  ...all: readonly Page[]
): Pick<Tool, 'Header' | 'Panel' | 'Overlay' | 'preview'> {
  const openPageOf = perEditor(() => observable.box(all[0], { deep: false }));

  function Header({ editor }: PanelProps): ReactElement {
    const open = openPageOf(editor);
    return (
      <PanelRow revealed={all.indexOf(open.get())}>
        {all.map((page) => (
          <Chip
            key={page.name}
            label={page.name}
            shortLabel={page.shortName}
            selected={page === open.get()}
            changed={page.hasChanges(editor.settled)}
            onPress={action(() => open.set(page))}
          />
        ))}
      </PanelRow>
    );
  }

  function Panel({ editor }: PanelProps): ReactElement {
    const page = openPageOf(editor).get();
    return <page.Panel editor={editor} />;
  }

  function Overlay(props: OverlayProps): ReactElement | undefined {
    const page = openPageOf(props.editor).get();
    return page.Overlay && <page.Overlay {...props} />;
  }

  return {
    Header: observer(Header),
    Panel: observer(Panel),
    Overlay: observer(Overlay),
    preview: (scene, editor) => openPageOf(editor).get().preview?.(scene, editor) ?? scene,
  };
}
