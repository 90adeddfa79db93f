import {useState} from 'react';

/**
 * Holds the code or tag on screen as `{value, saveError}`. It may contain a
 * password, so it stays in component state and never enters the store.
 * `showRead(value)` shows it at once, whether or not `saveRead(value)` succeeds.
 */
export const useCurrentRead = saveRead => {
  const [read, setRead] = useState(null);

  const showRead = async value => {
    const newRead = {value, saveError: null};
    setRead(newRead);
    try {
      await saveRead(value);
    } catch (saveError) {
      setRead(currentRead =>
        currentRead === newRead ? {value, saveError} : currentRead,
      );
    }
  };

  return {read, showRead, clearRead: () => setRead(null)};
};
