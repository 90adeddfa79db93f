import pLimit from 'p-limit';

import {ALERT_CATEGORIES} from '../../domain/settings/alertCategories';
import {parseSourceUrl} from '../../domain/settings/sourceUrls';
import * as settingsRepository from '../../storage/core/settingsRepository';

/** Reads and writes the user's settings. Concurrent updates apply in order. */
export const createSettingsService = ({platform, onRecordsChanged}) => {
  const {keyValueStore, notifications} = platform;
  const enqueue = pLimit(1);

  const updateSettings = async changes => {
    await enqueue(settingsRepository.updateSettings, keyValueStore, changes);
    onRecordsChanged(['Settings']);
  };

  /**
   * Stores the typed address `text` as the setting `sourceKey`.
   * @returns {Promise<{error?: string}>} `error` tells the user why `text` was refused.
   */
  const saveSourceUrl = async ({sourceKey, text}) => {
    const {url, error} = parseSourceUrl(text);
    if (error) {
      return {error};
    }
    await updateSettings({[sourceKey]: url});
    return {};
  };

  /** Resolves with the alert categories whose notifications the system does not show. */
  const getBlockedAlertCategories = async () => {
    const categories = Object.keys(ALERT_CATEGORIES);
    const blockedFlags = await Promise.all(
      categories.map(category => notifications.isCategoryBlocked(category)),
    );
    return categories.filter((category, index) => blockedFlags[index]);
  };

  return {
    getSettings: () => settingsRepository.getSettings(keyValueStore),
    updateSettings,
    saveSourceUrl,
    getBlockedAlertCategories,
    /** Waits for the queued writes. */
    stop: () => enqueue(() => {}),
  };
};
