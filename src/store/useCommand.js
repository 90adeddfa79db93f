import {useCallback, useEffect, useRef, useState} from 'react';

import {describeError} from '../domain/system/describeError';
import {useServices} from './RuntimeProvider';
import {useShowBanner} from './useShowBanner';

/**
 * Wraps `command(services, ...args)` for use in an event handler or an effect.
 * A rejection shows an error banner, and a call made while an earlier one is
 * pending is dropped, which absorbs double taps. Put follow-up steps, such as
 * closing a sheet, inside `command`, so that they run only after success.
 *
 * Commands are not RTK Query mutations: a pending mutation postpones every tag
 * invalidation, and its arguments (a password, for one) would enter the store.
 *
 * @returns {[(...args: any[]) => Promise<void>, boolean]} A stable function, and whether it is pending.
 */
export const useCommand = command => {
  const services = useServices();
  const showBanner = useShowBanner();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);
  const commandRef = useRef(command);
  useEffect(() => {
    commandRef.current = command;
  });

  const runCommand = useCallback(
    async (...args) => {
      if (isPendingRef.current) {
        return;
      }
      isPendingRef.current = true;
      setIsPending(true);
      try {
        await commandRef.current(services, ...args);
      } catch (error) {
        showBanner({
          category: 'error',
          title: 'That didn’t work',
          body: describeError(error),
        });
      } finally {
        isPendingRef.current = false;
        setIsPending(false);
      }
    },
    [services, showBanner],
  );

  return [runCommand, isPending];
};
