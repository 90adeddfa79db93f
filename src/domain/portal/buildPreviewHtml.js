import {escapeUTF8 as escapeHtml} from 'entities/escape';

import {walkHtml} from './walkHtml';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'none'; base-uri 'none'";

const DOCUMENT_START = `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}"><meta name="viewport" content="width=device-width, initial-scale=1">`;

const VOID_TAGS = ['br', 'hr', 'img', 'input'];
const CONTROL_TAGS = ['button', 'input', 'select', 'textarea'];
const ALLOWED_TAGS = new Set([
  ...VOID_TAGS,
  ...CONTROL_TAGS,
  ...['article', 'aside', 'body', 'footer', 'header', 'main', 'nav', 'section'],
  ...['blockquote', 'center', 'div', 'p', 'pre', 'style'],
  ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'],
  ...['a', 'b', 'em', 'font', 'i', 'small', 'span', 'strong', 'u'],
  ...['dd', 'dl', 'dt', 'li', 'ol', 'ul'],
  ...['table', 'tbody', 'td', 'tfoot', 'th', 'thead', 'tr'],
  ...['fieldset', 'form', 'label', 'legend', 'option'],
]);
const ALLOWED_ATTRIBUTES = new Set([
  ...['alt', 'class', 'dir', 'hidden', 'id', 'lang', 'style'],
  ...['align', 'bgcolor', 'color', 'colspan', 'height', 'rowspan', 'width'],
  ...['checked', 'placeholder', 'selected', 'type', 'value'],
]);
const HIDDEN_TEXT_TAGS = ['iframe', 'noembed', 'noframes', 'script', 'title'];

// The values of these fields are session tokens or credentials.
const SECRET_INPUT_TYPES = ['hidden', 'password'];

const isAllowedAttribute = ([name, value]) =>
  ALLOWED_ATTRIBUTES.has(name) ||
  (name === 'src' && value.startsWith('data:image/'));

const formatOpenTag = (tagName, attributes) => {
  const hasSecretValue = SECRET_INPUT_TYPES.includes(
    attributes.type?.toLowerCase(),
  );
  const attributeText = Object.entries(attributes)
    .filter(isAllowedAttribute)
    .filter(([name]) => name !== 'value' || !hasSecretValue)
    .map(([name, value]) => ` ${name}="${escapeHtml(value)}"`)
    .join('');
  const state = CONTROL_TAGS.includes(tagName) ? ' disabled' : '';
  return `<${tagName}${attributeText}${state}>`;
};

// CSS has no entities, so a "<" that could open a tag becomes a CSS escape.
const formatText = (text, parentName) =>
  parentName === 'style' ? text.replaceAll('<', '\\3c ') : escapeHtml(text);

/**
 * Rewrites an untrusted page as a document that runs nothing and requests nothing.
 * The policy blocks resources named in CSS. It does not cover links, meta refresh
 * or DNS prefetching, so only listed tags and attributes are copied.
 */
export const buildPreviewHtml = html => {
  const parts = [DOCUMENT_START];
  walkHtml(html, {
    onOpenTag: (name, attributes) => {
      if (ALLOWED_TAGS.has(name)) {
        parts.push(formatOpenTag(name, attributes));
      }
    },
    onText: (text, parentName) => {
      if (!HIDDEN_TEXT_TAGS.includes(parentName)) {
        parts.push(formatText(text, parentName));
      }
    },
    onCloseTag: name => {
      if (ALLOWED_TAGS.has(name) && !VOID_TAGS.includes(name)) {
        parts.push(`</${name}>`);
      }
    },
  });
  return parts.join('');
};
