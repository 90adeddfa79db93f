import {AUDIT_ARTICLES} from './auditArticles';
import {EVIL_TWIN_ARTICLES} from './evilTwinArticles';
import {GRADE_ARTICLES} from './gradeArticles';
import {HOST_ARTICLES} from './hostArticles';
import {MONITOR_ARTICLES} from './monitorArticles';
import {WIFI_ARTICLES} from './wifiArticles';

const DEFAULT_ICON = 'book-open-page-variant-outline';

/** Each article is `{id, kind, icon, title, body, fix}`. */
export const BUNDLED_ARTICLES = [
  ...EVIL_TWIN_ARTICLES,
  ...WIFI_ARTICLES,
  ...HOST_ARTICLES,
  ...AUDIT_ARTICLES,
  ...MONITOR_ARTICLES,
  ...GRADE_ARTICLES,
];

export const getArticleIcon = articleId =>
  BUNDLED_ARTICLES.find(article => article.id === articleId)?.icon ??
  DEFAULT_ICON;
