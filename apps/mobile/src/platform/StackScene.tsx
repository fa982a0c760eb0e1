import type { ReactElement } from "react";

export type ScenePresentation = "card" | "transparentModal";

export const SCENE_PRESENTATION: ScenePresentation = "card";

/** The native stack keeps a covered screen's layout by itself. */
export function StackScene({ children }: { children: ReactElement }): ReactElement {
  return children;
}
