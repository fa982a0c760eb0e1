import "@fontsource/figtree/400.css";
import "@fontsource/figtree/700.css";
import "./styles.css";

import { buildTokenStylesheet } from "@longlead/shared/theme/tokens";
import { createRoot } from "react-dom/client";

import { App } from "./App";

/** The first click of a double click may have put another button under the pointer. */
function dropSecondClick(event: MouseEvent): void {
  if (event.detail < 2) return;
  event.preventDefault();
  event.stopPropagation();
}

addEventListener("click", dropSecondClick, { capture: true });

createRoot(document.getElementById("root") as HTMLElement).render(
  <>
    <style>{buildTokenStylesheet()}</style>
    <App />
  </>,
);
