import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import {READ_PROBLEMS} from '../../domain/nfc/nfcObstacles';
import {useServices} from '../../store/RuntimeProvider';
import {useCurrentRead} from '../payloads/useCurrentRead';

/**
 * Reads tags. On Android the reader runs for as long as the caller is mounted,
 * even under another screen: once it stops, Android opens any tag still in range.
 * On iOS each `startReading` shows the system's sheet for one tag.
 */
export const useTagReader = () => {
  const {nfc} = useServices();
  const isFocused = useIsFocused();
  const {read, showRead, clearRead} = useCurrentRead(nfc.saveRead);
  const [isReading, setIsReading] = useState(!nfc.usesSystemSheet);
  const [problem, setProblem] = useState(null);

  const handleEvent = useEffectEvent(({type, tag}) => {
    if (nfc.usesSystemSheet || type === 'error') {
      setIsReading(false);
    }
    if (!isFocused) {
      return;
    }
    setProblem(READ_PROBLEMS[type] ?? null);
    if (type === 'tag') {
      showRead(tag);
    } else {
      // The previous result must not pass for that of the tag that failed.
      clearRead();
    }
  });

  useEffect(
    () => (isReading ? nfc.watchTags(event => handleEvent(event)) : undefined),
    [isReading, nfc],
  );

  const startReading = () => {
    clearRead();
    setProblem(null);
    setIsReading(true);
  };

  return {read, problem, isReading, startReading};
};
