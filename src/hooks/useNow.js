import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {SECOND_MS} from '../domain/time/units';

/** Returns the current time, refreshed every `intervalMs` while the screen is focused. */
export const useNow = (intervalMs = 5 * SECOND_MS) => {
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs]),
  );

  return now;
};
