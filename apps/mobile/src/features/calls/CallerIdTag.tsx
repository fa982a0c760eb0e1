import { formatPhoneNumber } from "@longlead/shared/format/phone";
import { resolveCallIdentity } from "@longlead/shared/rules/identity";
import type { ReactElement } from "react";

import { Tag } from "@/components/ui/Tag";
import { t } from "@/i18n";
import { useMembership } from "@/services/workspace/hooks";

/** Shown wherever one tap places a call without passing the dialer. */
export function CallerIdTag(): ReactElement {
  const { member, practice } = useMembership();
  const { callerIdShown, callerIdE164 } = resolveCallIdentity(practice, member);
  const label = t("calls.callsShow", {
    identity: t(`identity.${callerIdShown}`),
    number: formatPhoneNumber(callerIdE164 ?? "", practice.country),
  });
  return <Tag tone={callerIdShown === "practice" ? "accent" : "caution"} label={label.trim()} />;
}
