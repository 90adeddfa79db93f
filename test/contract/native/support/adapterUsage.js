import {Lang, parse} from '@ast-grep/napi';

import {findCaptures, readSourceFiles} from './projectFiles';

export const ADAPTER_FILES = readSourceFiles('src/native', /\.js$/);

const listNamedChildren = node =>
  node
    .children()
    .filter(child => child.isNamed() && child.kind() !== 'comment');

const MODULE_NAMES = [
  ...new Set(
    findCaptures(ADAPTER_FILES, /\{([^{}]*)\} = NativeModules/g).flatMap(
      bindings => bindings.match(/\w+/g),
    ),
  ),
];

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
 * `subscribeToNativeEvent` and calls on any variable that has a module's name.
 * `platform` is null for a file that both platforms bundle.
 */
export const findNativeUsage = ({path, text}) => {
  const root = parse(Lang.JavaScript, text).root();
  const origin = {
    path,
    platform: path.match(/\.(android|ios)\.js$/)?.[1] ?? null,
  };

  const calls = MODULE_NAMES.flatMap(moduleName =>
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
