import { ESLintUtils, type TSESTree } from '@typescript-eslint/utils';

/** TypeScript's declarations for what JavaScript gained after the edition that Hermes follows. */
const TOO_NEW = /\/lib\.(es202[4-9]|esnext)\.[\w.]+$/;

/** Older than that, but missing from Hermes or from React Native's polyfills all the same. */
const MISSING = new Set([
  'Array.toSorted',
  'ReadonlyArray.toSorted',
  'AbortSignal.reason',
  'AbortSignal.throwIfAborted',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
]);

/** Goes by types, so it tells an array's `map` from an iterator's, which Hermes lacks. */
export const hermesApis = ESLintUtils.RuleCreator.withoutDocs({
  meta: {
    type: 'problem',
    schema: [],
    messages: { missing: '{{name}} works in Chromium and Node, but not on a phone.' },
  },
  create(context) {
    const services = ESLintUtils.getParserServices(context);
    const checker = services.program.getTypeChecker();
    return {
      'MemberExpression[computed=false]'({ property }: TSESTree.MemberExpression): void {
        const symbol = services.getSymbolAtLocation(property);
        if (!symbol?.declarations?.length) return;
        const name = checker.getFullyQualifiedName(symbol).replace(/^global\./, '');
        const isTooNew = symbol.declarations.every((each) =>
          TOO_NEW.test(each.getSourceFile().fileName),
        );
        if (isTooNew || MISSING.has(name))
          context.report({ node: property, messageId: 'missing', data: { name } });
      },
    };
  },
});
