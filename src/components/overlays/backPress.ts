import { createContext, useContext, useEffect, useEffectEvent } from 'react';

/** Adds `handler` on top of the earlier ones, and returns a function that removes it. */
export type AddBackPressHandler = (handler: () => void) => () => void;

/**
 * Provided only by the configuration root, whose activity bypasses React Native's `BackHandler`.
 * In the main activity, Paper and the router handle the back action themselves.
 */
export const BackPressContext = createContext<AddBackPressHandler | null>(null);

export function useBackPress(handler: () => void): void {
  const addHandler = useContext(BackPressContext);
  const handleBackPress = useEffectEvent(handler);
  useEffect(() => addHandler?.(() => handleBackPress()), [addHandler]);
}
