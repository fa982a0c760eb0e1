import { formatPhoneNumber } from "@longlead/shared/format/phone";
import type { MessageRoute } from "@longlead/shared/rules/identity";
import type { Practice } from "@longlead/shared/schemas/practices";

import type { TagProps } from "@/components/ui/Tag";
import { t } from "@/i18n";

export function describeRoute(route: MessageRoute, practice: Practice): TagProps {
  if (route.channel === "app")
    return {
      tone: "accent",
      icon: "chat-outline",
      label: t("identity.app", { practice: practice.name }),
    };
  if (!route.fromE164) return { tone: "caution", icon: "cellphone", label: t("identity.mobile") };
  return {
    tone: "accent",
    icon: "office-building-outline",
    label: `${t("identity.practice")} ${formatPhoneNumber(route.fromE164, practice.country)}`,
  };
}

/** For a past message or call, which may have been a colleague's. */
export function describeShownIdentity(identity: "practice" | "mobile", isOwn: boolean): string {
  return identity === "mobile" && !isOwn
    ? t("identity.colleagueMobile")
    : t(`identity.${identity}`);
}
