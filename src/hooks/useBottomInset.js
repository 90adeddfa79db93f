import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The height to keep clear of the home bar: 0 in a tab, where the tab bar covers it. */
export const useBottomInset = () => {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
};
