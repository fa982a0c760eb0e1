import type { ReactElement } from "react";

import { SectionHome } from "@/features/frame/SectionHome";

export default function CallsRoute(): ReactElement {
  return <SectionHome section="calls" />;
}
