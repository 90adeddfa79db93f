import {AUDIT_ARTICLES} from './auditArticles';
import {BLUETOOTH_ARTICLES} from './bluetoothArticles';
import {EVIL_TWIN_ARTICLES} from './evilTwinArticles';
import {EXPOSURE_ARTICLES} from './exposureArticles';
import {GRADE_ARTICLES} from './gradeArticles';
import {HONEYPOT_ARTICLES} from './honeypotArticles';
import {HOST_ARTICLES} from './hostArticles';
import {MONITOR_ARTICLES} from './monitorArticles';
import {NFC_ARTICLES} from './nfcArticles';
import {PORTAL_ARTICLES} from './portalArticles';
import {QR_ARTICLES} from './qrArticles';
import {TRAFFIC_ARTICLES} from './trafficArticles';
import {WIFI_ARTICLES} from './wifiArticles';

const DEFAULT_ICON = 'book-open-page-variant-outline';

/** Each article is `{id, kind, icon, title, body, fix}`. */
export const BUNDLED_ARTICLES = [
  ...EVIL_TWIN_ARTICLES,
  ...WIFI_ARTICLES,
  ...HOST_ARTICLES,
  ...AUDIT_ARTICLES,
  ...MONITOR_ARTICLES,
  ...HONEYPOT_ARTICLES,
  ...TRAFFIC_ARTICLES,
  ...QR_ARTICLES,
  ...NFC_ARTICLES,
  ...BLUETOOTH_ARTICLES,
  ...PORTAL_ARTICLES,
  ...EXPOSURE_ARTICLES,
  ...GRADE_ARTICLES,
];

export const getArticleIcon = articleId =>
  BUNDLED_ARTICLES.find(article => article.id === articleId)?.icon ??
  DEFAULT_ICON;
