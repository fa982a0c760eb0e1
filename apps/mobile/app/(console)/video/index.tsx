import type { ReactElement } from "react";

import { SectionHome } from "@/features/frame/SectionHome";

export default function VideoRoute(): ReactElement {
  return <SectionHome section="video" />;
}
