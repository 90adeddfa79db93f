const ARTICLE_COLUMNS = 'id, kind, title, body, fix';

/** Resolves with `{version, checkedAt}`: 0 and null for a source that never answered. */
export const getArticleFeed = async (database, sourceUrl) => {
  const [feed] = await database.query(
    'SELECT version, checkedAt FROM articleFeeds WHERE sourceUrl = ?',
    [sourceUrl],
  );
  return feed ?? {version: 0, checkedAt: null};
};

export const getArticleUpdates = (database, sourceUrl) =>
  database.query(
    `SELECT ${ARTICLE_COLUMNS} FROM articleUpdates WHERE sourceUrl = ? ORDER BY id`,
    [sourceUrl],
  );

export const getArticleUpdate = async (database, {sourceUrl, id}) => {
  const [article] = await database.query(
    `SELECT ${ARTICLE_COLUMNS} FROM articleUpdates WHERE sourceUrl = ? AND id = ?`,
    [sourceUrl, id],
  );
  return article ?? null;
};

/** Adds to the articles of `sourceUrl`, and deletes those of every other source. */
export const saveArticleUpdates = async (
  transaction,
  {sourceUrl, version, checkedAt, articles},
) => {
  await transaction.execute('DELETE FROM articleFeeds WHERE sourceUrl != ?', [
    sourceUrl,
  ]);
  await transaction.execute(
    `INSERT INTO articleFeeds (sourceUrl, version, checkedAt) VALUES (?, ?, ?)
     ON CONFLICT (sourceUrl) DO UPDATE
     SET version = excluded.version, checkedAt = excluded.checkedAt`,
    [sourceUrl, version, checkedAt],
  );
  await transaction.execute(
    `INSERT OR REPLACE INTO articleUpdates (sourceUrl, ${ARTICLE_COLUMNS})
     SELECT ?, value ->> 'id', value ->> 'kind', value ->> 'title', value ->> 'body', value ->> 'fix'
     FROM json_each(?)`,
    [sourceUrl, JSON.stringify(articles)],
  );
};

export const deleteArticleFeeds = database =>
  database.execute('DELETE FROM articleFeeds');
