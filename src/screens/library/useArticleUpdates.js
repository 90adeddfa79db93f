import {useEffect, useState} from 'react';

import {useCommand} from '../../store/useCommand';

/** Asks for article updates on mount if they are due. `refreshArticles` always asks. */
export const useArticleUpdates = () => {
  const [status, setStatus] = useState(null);

  const [updateIfDue, isUpdating] = useCommand(async ({library}) =>
    setStatus(await library.updateArticles()),
  );
  const [refreshArticles, isRefreshing] = useCommand(async ({library}) =>
    setStatus(await library.updateArticles({isForced: true})),
  );

  useEffect(() => {
    updateIfDue();
  }, [updateIfDue]);

  return {
    status: isUpdating || isRefreshing ? 'pending' : status,
    isRefreshing,
    refreshArticles,
  };
};
