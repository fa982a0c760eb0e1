import type { ReactElement } from "react";

import { ClientForm } from "@/features/clients/ClientForm";

export default function NewClientRoute(): ReactElement {
  return <ClientForm />;
}
