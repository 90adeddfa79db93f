import {createContext, useContext} from 'react';
import {Provider as StoreProvider} from 'react-redux';

const RuntimeContext = createContext(null);

export const useServices = () => useContext(RuntimeContext).services;

/** Returns the platform's native components, such as `CameraView`. */
export const usePlatformViews = () => useContext(RuntimeContext).views;

const RuntimeProvider = ({runtime, children}) => (
  <RuntimeContext value={runtime}>
    <StoreProvider store={runtime.store}>{children}</StoreProvider>
  </RuntimeContext>
);

export default RuntimeProvider;
