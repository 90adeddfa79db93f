import {APP_ARTICLES} from './audit/appArticles';
import {DEVELOPER_ARTICLES} from './audit/developerArticles';
import {PROTECTION_ARTICLES} from './audit/protectionArticles';
import {TRAFFIC_ARTICLES} from './audit/trafficArticles';

export const AUDIT_ARTICLES = [
  ...PROTECTION_ARTICLES,
  ...DEVELOPER_ARTICLES,
  ...TRAFFIC_ARTICLES,
  ...APP_ARTICLES,
];
