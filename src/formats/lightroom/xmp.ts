import { DOMParser, type Element } from '@xmldom/xmldom';
import { invalidPreset } from '../refusals';
import { DEEPEST_SETTING, type Setting, type Settings } from './settings';

const RDF = 'http://www.w3.org/1999/02/22-rdf-syntax-ns#';
const CAMERA_RAW = 'http://ns.adobe.com/camera-raw-settings/1.0/';
/** A parsed tag takes about 1 KB of memory. A preset has hundreds, and brushed masks thousands. */
const MOST_TAGS_AND_ATTRIBUTES = 100_000;

const childrenOf = (parent: Element, namespace: string): Element[] =>
  [...parent.children].filter((child) => child.namespaceURI === namespace);

/** RDF may write any simple value as an attribute or as an element. */
function fieldsOf(element: Element, depth: number): Settings {
  const fields: Settings = new Map();
  for (const { namespaceURI, localName, value } of element.attributes) {
    if (namespaceURI === CAMERA_RAW) fields.set(localName ?? '', value);
  }
  for (const child of depth < DEEPEST_SETTING ? childrenOf(element, CAMERA_RAW) : []) {
    fields.set(child.localName ?? '', valueOf(child, depth + 1));
  }
  return fields;
}

function valueOf(element: Element, depth: number): Setting {
  const container = childrenOf(element, RDF).at(0);
  if (!container || depth >= DEEPEST_SETTING) {
    const fields = fieldsOf(element, depth);
    return fields.size > 0 ? fields : (element.textContent ?? '');
  }
  if (container.localName === 'Description') return fieldsOf(container, depth);
  const items = childrenOf(container, RDF).map((item) => valueOf(item, depth + 1));
  // An Alt holds one text in several languages, the default first.
  return container.localName === 'Alt' ? (items.at(0) ?? '') : items;
}

function parseXml(text: string): Element[] {
  if (/<!(DOCTYPE|ENTITY)/i.test(text))
    throw invalidPreset('It declares XML entities, which XMP forbids');
  if (text.split(/<|=\s*["']/, MOST_TAGS_AND_ATTRIBUTES).length === MOST_TAGS_AND_ATTRIBUTES) {
    throw invalidPreset('It holds far more XML than any preset');
  }
  try {
    // A fatal error throws. Lesser ones, such as a bare & in a name, would only be logged.
    const parser = new DOMParser({ locator: false, onError: (): void => undefined });
    return [...parser.parseFromString(text.trim(), 'text/xml').getElementsByTagNameNS(RDF, 'RDF')];
  } catch {
    throw invalidPreset('Its XML is damaged, or it was cut short');
  }
}

/** The Camera Raw settings of an XMP packet. */
export function readXmp(text: string): Settings {
  const descriptions = parseXml(text)
    .slice(0, 1)
    .flatMap((root) => childrenOf(root, RDF));
  return new Map(descriptions.flatMap((description) => [...fieldsOf(description, 0)]));
}
