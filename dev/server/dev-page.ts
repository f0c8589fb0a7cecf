import escape from 'escape-html';
import { dataUrl, folders, SIGNAL_CHANNEL, STAND_INS } from '../protocol';
import { switchTable, type Switches } from '../switches';
import type { Original, Phone } from './phone';

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif }
  main { max-width: 52rem; margin: 2rem auto; padding: 0 1rem }
  fieldset { border: 0; padding: 0; margin: 0 0 .75rem }
  legend { font-weight: 600; padding: 0 }
  label { margin-right: 1rem; white-space: nowrap }
  button { font: inherit; padding: .4rem .8rem }
  ul { display: flex; flex-wrap: wrap; gap: 1rem; padding: 0; list-style: none }
  li { width: 10rem; overflow-wrap: anywhere }
  img { display: block; width: 10rem; height: 10rem; object-fit: contain; background: #8882 }`;

const SCRIPT = `
  const app = new BroadcastChannel('${SIGNAL_CHANNEL}');
  async function reinstall() {
    await fetch('${STAND_INS}/uninstall', { method: 'POST' });
    app.postMessage('reinstall');
    location.reload();
  }`;

function switchFields(switches: Switches): string {
  const current: Record<string, string> = switches;
  return Object.entries(switchTable)
    .map(([name, { label, choices }]) => {
      const radios = choices.map((choice) => {
        const checked = current[name] === choice ? 'checked' : '';
        return `<label><input type="radio" name="${name}" value="${choice}" ${checked}> ${choice}</label>`;
      });
      return `<fieldset><legend>${label}</legend>${radios.join(' ')}</fieldset>`;
    })
    .join('');
}

function fileLink(folder: string, name: string): string {
  const url = escape(dataUrl('file', `${folder}/${name}`));
  const picture = /\.(jpe?g|png|webp)$/i.test(name)
    ? `<img src="${url}" alt="" loading="lazy">`
    : '';
  return `<a href="${url}">${picture}${escape(name)}</a>`;
}

const originalCard = ({ assetId, name }: Original): string => `
  ${fileLink(`${folders.originals}/${assetId}`, name)}
  <form method="post" action="${STAND_INS}/delete-original">
    <button name="assetId" value="${escape(assetId)}">Delete original</button>
  </form>`;

const shelf = (title: string, cards: string[]): string =>
  `<h2>${title}</h2>` +
  (cards.length > 0 ? `<ul><li>${cards.join('</li><li>')}</li></ul>` : '<p>Nothing yet.</p>');

export async function devPage(phone: Phone): Promise<string> {
  const linksIn = async (folder: string): Promise<string[]> =>
    (await phone.data.list(folder)).reverse().map(({ name }) => fileLink(folder, name));

  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Stand-ins</title>
    <style>${STYLE}</style>
    <script>${SCRIPT}</script>
    <main>
      <h1>Stand-ins</h1>
      <p>The phone around <a href="/">the app</a>, kept in <code>${escape(phone.data.root)}</code>.</p>
      <form method="post" action="${STAND_INS}/switches" onchange="this.submit()" autocomplete="off">
        ${switchFields(phone.switches)}
      </form>
      <button onclick="app.postMessage('memoryWarning')">Send a memory warning</button>
      <button onclick="reinstall()">Reinstall</button>
      ${shelf('Library: exports', await linksIn(folders.library))}
      ${shelf('Library: picked photos', (await phone.originals()).map(originalCard))}
      ${shelf('Shared', await linksIn(folders.shared))}
      ${shelf('Cloud', await linksIn(folders.cloud))}
    </main>
    </html>`;
}
