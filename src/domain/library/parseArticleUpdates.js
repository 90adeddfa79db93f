import * as v from 'valibot';

import {parseJson} from '../text/parseJson';
import {escapeUntrustedText} from '../text/untrustedText';

const MAX_ARTICLE_COUNT = 500;
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 10000;
const MAX_FIX_LENGTH = 4000;

const IdentifierSchema = v.pipe(v.string(), v.regex(/^[\w.-]{1,64}$/));

const buildTextSchema = maxLength =>
  v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(maxLength),
    v.transform(text =>
      text
        .split('\n')
        .map(line => escapeUntrustedText(line.trim(), maxLength))
        .join('\n'),
    ),
  );

const ArticleSchema = v.object({
  id: IdentifierSchema,
  kind: IdentifierSchema,
  title: buildTextSchema(MAX_TITLE_LENGTH),
  body: buildTextSchema(MAX_BODY_LENGTH),
  fix: buildTextSchema(MAX_FIX_LENGTH),
});

const UpdatesSchema = v.object({
  version: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  articles: v.pipe(v.array(ArticleSchema), v.maxLength(MAX_ARTICLE_COUNT)),
});

/** Returns `{version, articles}`, or null if any part of `body` is malformed. */
export const parseArticleUpdates = body => parseJson(body, UpdatesSchema);
