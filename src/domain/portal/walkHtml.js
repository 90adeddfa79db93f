import {Parser} from 'htmlparser2';

// The parser's time per tag grows with the depth. Browsers use the same limit.
const MAX_DEPTH = 512;

/**
 * Calls `onOpenTag(name, attributes)`, `onText(text, parentName)` and
 * `onCloseTag(name)` in document order.
 * @returns {boolean} False if it stopped early because elements nest too deeply.
 */
export const walkHtml = (html, {onOpenTag, onText, onCloseTag}) => {
  const openNames = [];
  let isComplete = true;
  const parser = new Parser({
    onopentag: (name, attributes) => {
      openNames.push(name);
      onOpenTag(name, attributes);
      if (openNames.length > MAX_DEPTH) {
        isComplete = false;
        parser.pause();
      }
    },
    ontext: text => onText(text, openNames.at(-1)),
    onclosetag: name => {
      openNames.pop();
      onCloseTag?.(name);
    },
  });
  parser.end(html);
  return isComplete;
};
