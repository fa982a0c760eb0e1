import { useFocusEffect } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import type { ReactElement } from "react";

import { Spinner } from "@/components/ui/Spinner";
import { goBack } from "@/services/navigation";

// In a browser's sign-in popup, this passes the URL to the opener, which then closes the popup.
const isSignInPopup = maybeCompleteAuthSession().type === "success";

/** Android also routes the return link here, on top of the screen that is awaiting it. */
function leaveCallback(): void {
  if (!isSignInPopup) goBack("/inbox");
}

export function CallbackScreen(): ReactElement {
  useFocusEffect(leaveCallback);
  return <Spinner />;
}
