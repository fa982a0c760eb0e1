import type { ReactElement } from "react";
import { Modal } from "react-native";

import { ThemeVariables } from "@/theme/ThemeVariables";

import type { OverlayProps } from "./Overlay";

/** `Modal` traps the keyboard focus and closes on Escape. It renders outside the app's root. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <ThemeVariables>{children}</ThemeVariables>
    </Modal>
  );
}
