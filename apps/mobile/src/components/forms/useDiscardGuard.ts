import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { t } from "@/i18n";
import { askToConfirm } from "@/stores/feedback";

/** Asks before a screen with unsaved input is left. Returns a function that lifts the guard. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isLiftedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLiftedRef.current) return navigation.dispatch(data.action);
    void askToConfirm({
      title: t("common.discardChanges"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isLiftedRef.current = true;
  };
}
