import {readScheme} from '../links/schemes';
import {walkHtml} from './walkHtml';

const TEXT_INPUT_TYPES = ['', 'text', 'tel', 'number', 'password'];
const NAMING_ATTRIBUTES = [
  'aria-label',
  'autocomplete',
  'id',
  'name',
  'placeholder',
];

const PASSWORD_PATTERN = /passw(or)?d/i;
const CARD_NUMBER_PATTERN =
  /(card|(^|[^a-z])cc)[\s_-]?(num|no\b)|(credit|debit)[\s_-]?card|\bcv[cv]2?\b/i;
const SCRIPT_REDIRECT_PATTERN =
  /\blocation(\.href)? ?=[^=]|\blocation\.(replace|assign)\(|\.submit\(\)/;

const isControl = (name, type) =>
  name === 'button' || (name === 'input' && type !== 'hidden');

const describeTextInput = (type, attributes) =>
  [type, ...NAMING_ATTRIBUTES.map(name => attributes[name])].join('|');

/**
 * Reads what an HTML page asks for and where it leads, without running its scripts.
 * `refresh` is the content of its first meta refresh, or null.
 */
export const inspectPage = html => {
  const inputDescriptions = [];
  const formTargets = [];
  let script = '';
  let baseUrl = null;
  let refresh = null;
  let hasControls = false;

  const isComplete = walkHtml(html, {
    onOpenTag: (name, attributes) => {
      const type = attributes.type?.toLowerCase() ?? '';
      hasControls ||= isControl(name, type);
      script += attributes.onload ?? '';
      if (name === 'input' && TEXT_INPUT_TYPES.includes(type)) {
        inputDescriptions.push(describeTextInput(type, attributes));
      }
      if (name === 'form' || attributes.formaction) {
        formTargets.push(attributes.formaction ?? attributes.action ?? '');
      }
      if (name === 'base') {
        baseUrl ??= attributes.href ?? null;
      }
      if (attributes['http-equiv']?.toLowerCase() === 'refresh') {
        refresh ??= attributes.content ?? null;
      }
    },
    onText: (text, parentName) => {
      if (parentName === 'script') {
        script += text;
      }
    },
  });

  const hasInput = pattern =>
    inputDescriptions.some(text => pattern.test(text));
  const baseScheme = readScheme(baseUrl ?? '');
  // An empty action means the page's own URL, whatever the base.
  const isHttpTarget = target =>
    target !== '' && (readScheme(target) ?? baseScheme) === 'http';

  return {
    asksForPassword: hasInput(PASSWORD_PATTERN),
    asksForCardNumber: hasInput(CARD_NUMBER_PATTERN),
    hasHttpForm: formTargets.some(isHttpTarget),
    hasControls,
    hasScriptRedirect: SCRIPT_REDIRECT_PATTERN.test(script),
    refresh,
    isComplete,
  };
};
