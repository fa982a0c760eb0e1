import "@fontsource/figtree/400.css";
import "@fontsource/figtree/700.css";
import "../../apps/companion/src/styles.css";
import "./page.css";

import { buildTokenStylesheet } from "@longlead/shared/theme/tokens";
import { createRoot } from "react-dom/client";

import { DevPage } from "./DevPage";

createRoot(document.getElementById("root") as HTMLElement).render(
  <>
    <style>{buildTokenStylesheet()}</style>
    <DevPage />
  </>,
);
