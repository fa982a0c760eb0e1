import type { ReactElement } from "react";

import { SectionHome } from "@/features/frame/SectionHome";

export default function InboxRoute(): ReactElement {
  return <SectionHome section="inbox" />;
}
