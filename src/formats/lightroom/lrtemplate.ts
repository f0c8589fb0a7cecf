import { strFromU8, strToU8 } from 'fflate';
import { parse, type Chunk, type Expression, type TableConstructorExpression } from 'luaparse';
import { MEGABYTE } from '../../domain/units';
import { invalidPreset, nothingToImport, quote } from '../refusals';
import { DEEPEST_SETTING, groupAt, textAt, type Setting, type Settings } from './settings';

/** A template wraps its settings in two tables. */
const DEEPEST_TABLE = DEEPEST_SETTING + 2;
/** A syntax tree takes up to 70 times its text in memory. A template is a few kilobytes. */
const LONGEST_TEMPLATE = 2 * MEGABYTE;
const BYTE_ORDER_MARK = /^\xEF\xBB\xBF/;
/** Adobe's own titles read `ZSTR "$$$/AgDevelop/Templates/Sepia=Sepia"`. */
const TRANSLATION_KEY = /^\$\$\$\/[^=]*=/;

function tableOf({ fields }: TableConstructorExpression, depth: number): Setting {
  const named = fields.flatMap((field): [string, Setting][] => {
    if (field.type === 'TableValue') return [];
    const key = field.type === 'TableKeyString' ? field.key.name : dataOf(field.key, DEEPEST_TABLE);
    return typeof key === 'string' ? [[key, dataOf(field.value, depth)]] : [];
  });
  return named.length > 0 ? new Map(named) : fields.map((field) => dataOf(field.value, depth));
}

/** Takes literals and tables from the syntax tree. Nothing is ever run. */
function dataOf(node: Expression, depth: number): Setting {
  if (node.type === 'NumericLiteral' || node.type === 'BooleanLiteral') return String(node.value);
  if (node.type === 'NilLiteral') return '';
  if (node.type === 'StringLiteral') {
    return new TextDecoder().decode(strToU8(node.value, true)).replace(TRANSLATION_KEY, '');
  }
  if (node.type === 'TableConstructorExpression')
    return depth < DEEPEST_TABLE ? tableOf(node, depth + 1) : [];
  if (
    node.type === 'UnaryExpression' &&
    node.operator === '-' &&
    node.argument.type === 'NumericLiteral'
  ) {
    return String(-node.argument.value);
  }
  if (
    node.type === 'StringCallExpression' &&
    node.base.type === 'Identifier' &&
    /^(ZSTR|LOC)$/.test(node.base.name)
  ) {
    return dataOf(node.argument, depth);
  }
  throw invalidPreset('It holds Lua code, where a preset holds only data');
}

function parseLua(bytes: Uint8Array): Chunk {
  if (bytes.length > LONGEST_TEMPLATE) throw invalidPreset('It is far longer than any template');
  try {
    // Lua strings are bytes, escapes included, so each is decoded only after parsing.
    const source = strFromU8(bytes, true).replace(BYTE_ORDER_MARK, '');
    return parse(source, { comments: false, encodingMode: 'pseudo-latin1' });
  } catch {
    throw invalidPreset('Its Lua table is damaged, or it was cut short');
  }
}

/** The settings of a preset from Lightroom Classic before 7.3: a Lua table assigned to `s`. */
export function readLrtemplate(bytes: Uint8Array): Settings {
  const assignment = parseLua(bytes).body.find(
    (statement) => statement.type === 'AssignmentStatement',
  );
  const template = assignment && dataOf(assignment.init[0], 0);
  if (!(template instanceof Map)) throw invalidPreset('It holds no Lightroom template');

  const kind = textAt(template, 'type') || 'Develop';
  if (kind !== 'Develop') {
    throw nothingToImport(`It holds Lightroom’s ${quote(kind)} settings, not a develop preset`);
  }
  const name = textAt(template, 'title') || textAt(template, 'internalName');
  return new Map([...groupAt(groupAt(template, 'value'), 'settings'), ['Name', name]]);
}
