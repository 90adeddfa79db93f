import {createSearchMatcher} from '../text/search';

/** The `apps` that match `searchText` and, unless `groupId` is null, hold that permission. */
export const filterApps = (apps, {groupId, searchText}) => {
  const matchesSearch = createSearchMatcher(searchText);
  return apps
    .filter(app => groupId === null || app.permissionGroupIds.includes(groupId))
    .filter(app => matchesSearch([app.label, app.packageName]));
};
