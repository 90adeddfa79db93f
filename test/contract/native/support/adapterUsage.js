import {Lang, parse} from '@ast-grep/napi';

import {readSourceFiles} from './projectFiles';

export const ADAPTER_FILES = readSourceFiles('src/native', /\.js$/);

const listNamedChildren = node =>
  node
    .children()
    .filter(child => child.isNamed() && child.kind() !== 'comment');

const findModuleNames = root =>
  root
    .findAll('const $BINDINGS = NativeModules')
    .flatMap(declaration => listNamedChildren(declaration.getMatch('BINDINGS')))
    .map(binding => binding.text());

/** Returns the value of a string literal, or of a string constant of the same file. */
const resolveString = (root, node) => {
  const literal =
    node.kind() === 'string'
      ? node
      : root.find(`const ${node.text()} = $VALUE`)?.getMatch('VALUE');
  return literal?.text().slice(1, -1) ?? `<unresolved: ${node.text()}>`;
};

/**
 * Lists the native methods and events that an adapter uses. It recognizes
 * `const {Module} = NativeModules`, `Module.method()` and `subscribeToNativeEvent`.
 * `platform` is null for a file that both platforms bundle.
 */
export const findNativeUsage = ({path, text}) => {
  const root = parse(Lang.JavaScript, text).root();
  const origin = {
    path,
    platform: path.match(/\.(android|ios)\.js$/)?.[1] ?? null,
  };

  const calls = findModuleNames(root).flatMap(moduleName =>
    root.findAll(`${moduleName}.$METHOD($$$)`).map(call => ({
      ...origin,
      moduleName,
      methodName: call.getMatch('METHOD').text(),
      argumentCount: listNamedChildren(call.field('arguments')).length,
    })),
  );
  const events = root
    .findAll('subscribeToNativeEvent($MODULE, $EVENT, $$$)')
    .map(call => ({
      ...origin,
      moduleName: call.getMatch('MODULE').text(),
      eventName: resolveString(root, call.getMatch('EVENT')),
    }));
  return {calls, events};
};
