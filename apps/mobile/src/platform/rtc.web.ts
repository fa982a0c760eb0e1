import { createBrowserRtcPlatform } from "@longlead/shared/room/browserPlatform";

export const rtcPlatform = createBrowserRtcPlatform(window);
