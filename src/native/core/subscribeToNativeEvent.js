import {NativeEventEmitter, Platform} from 'react-native';

/**
 * Calls `listener` with the payload of each `eventName` that `nativeModule`
 * emits, and returns the unsubscribe function.
 */
export const subscribeToNativeEvent = (nativeModule, eventName, listener) => {
  // RCTEventEmitter on iOS counts its listeners. Kotlin modules emit regardless.
  const emitter = new NativeEventEmitter(
    Platform.OS === 'ios' ? nativeModule : null,
  );
  const subscription = emitter.addListener(eventName, listener);
  return () => subscription.remove();
};
