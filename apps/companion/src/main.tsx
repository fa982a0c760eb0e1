import "@fontsource/figtree/400.css";
import "@fontsource/figtree/700.css";
import "./styles.css";

import { buildTokenStylesheet } from "@longlead/shared/theme/tokens";
import { createRoot } from "react-dom/client";

import { App } from "./App";

createRoot(document.getElementById("root") as HTMLElement).render(
  <>
    <style>{buildTokenStylesheet()}</style>
    <App />
  </>,
);
