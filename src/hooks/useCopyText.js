import {useServices} from '../store/RuntimeProvider';
import {useShowBanner} from '../store/useShowBanner';

/** Returns a function that copies its text to the clipboard and confirms it. */
export const useCopyText = () => {
  const {system} = useServices();
  const showBanner = useShowBanner();

  return text => {
    system.copyText(text);
    showBanner({category: 'confirmation', title: 'Copied'});
  };
};
