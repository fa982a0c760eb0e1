import type { ReactElement } from "react";

import { SectionHome } from "@/features/frame/SectionHome";

export default function ClientsRoute(): ReactElement {
  return <SectionHome section="clients" />;
}
