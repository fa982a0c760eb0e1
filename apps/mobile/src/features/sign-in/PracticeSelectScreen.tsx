import { formatPhoneNumber } from "@longlead/shared/format/phone";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card, CardButton } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import { Icon } from "@/components/ui/Icon";
import { Summary } from "@/components/ui/Summary";
import { t } from "@/i18n";
import { useServices } from "@/services/services";
import { useAction } from "@/services/useAction";
import { selectPractice, type SignedInAccount } from "@/stores/account";

import { refreshAccount, signOut } from "./accountActions";
import { WelcomeFrame } from "./WelcomeFrame";

export function PracticeSelectScreen({
  account: { member, practices },
}: {
  account: SignedInAccount;
}): ReactElement {
  const { serverUrl } = useServices();
  const refresh = useAction(() => refreshAccount(serverUrl));
  const signOutAction = useAction(() => signOut(serverUrl));
  const signOutButton = (
    <Button label={t("signOut.action")} variant="plain" onPress={signOutAction.runAction} />
  );

  if (practices.length === 0) {
    return (
      <WelcomeFrame title={t("practices.noneTitle")} text={t("practices.noneText")}>
        <Card>
          <Fact label={t("practices.signedInAs")} value={member.displayName} />
          <Fact label={t("practices.networkId")} value={member.networkMemberId} />
        </Card>
        <Button
          label={t("practices.checkAgain")}
          isBusy={refresh.isPending}
          onPress={refresh.runAction}
        />
        {signOutButton}
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame
      title={t("practices.title")}
      text={t("practices.text", { name: member.displayName })}
    >
      {practices.map(({ id, name, practiceNumberE164, country }) => (
        <CardButton key={id} onPress={() => selectPractice(id)}>
          <Summary
            icon="office-building-outline"
            title={name}
            detail={practiceNumberE164 ? formatPhoneNumber(practiceNumberE164, country) : undefined}
          />
          <Icon name="chevron-right" />
        </CardButton>
      ))}
      {signOutButton}
    </WelcomeFrame>
  );
}
