import { createInstance } from "i18next";

import { accountStrings } from "./en/account";
import { callStrings } from "./en/calls";
import { clientStrings } from "./en/clients";
import { commonStrings } from "./en/common";
import { messageStrings } from "./en/messages";
import { videoStrings } from "./en/video";

const translation = {
  ...commonStrings,
  ...accountStrings,
  ...clientStrings,
  ...messageStrings,
  ...videoStrings,
  ...callStrings,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();
// Native text is never markup, so values need no escaping.
void i18n.init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
