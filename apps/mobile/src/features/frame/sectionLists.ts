import { type ComponentType, memo } from "react";

import type { IconName } from "@/components/ui/Icon";
import { CallList } from "@/features/calls/CallList";
import { ClientList } from "@/features/clients/ClientList";
import { SessionList } from "@/features/consults/SessionList";
import { InboxList } from "@/features/inbox/InboxList";
import type { SectionName } from "@/services/navigation";

export type ListSection = Exclude<SectionName, "settings">;

export const SECTION_LISTS: Record<
  ListSection,
  { List: ComponentType; placeholderIcon: IconName }
> = {
  inbox: { List: memo(InboxList), placeholderIcon: "message-text-outline" },
  clients: { List: memo(ClientList), placeholderIcon: "account-outline" },
  video: { List: memo(SessionList), placeholderIcon: "video-outline" },
  calls: { List: memo(CallList), placeholderIcon: "phone-outline" },
};
