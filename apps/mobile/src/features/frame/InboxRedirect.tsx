import { Redirect } from "expo-router";
import type { ReactElement } from "react";

export function InboxRedirect(): ReactElement {
  return <Redirect href="/inbox" />;
}
