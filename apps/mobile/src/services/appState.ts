import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

export function isAppActive(): boolean {
  return AppState.currentState === "active";
}

function addAppStateListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function addForegroundListener(listener: () => void): () => void {
  return addAppStateListener(() => isAppActive() && listener());
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(addAppStateListener, isAppActive);
}
