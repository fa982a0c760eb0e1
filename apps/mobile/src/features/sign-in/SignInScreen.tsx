import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Summary } from "@/components/ui/Summary";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { describeError } from "@/services/errors";
import { useServices } from "@/services/services";
import { useAction } from "@/services/useAction";
import { useAccountStore } from "@/stores/account";

import { signIn } from "./accountActions";
import { WelcomeFrame } from "./WelcomeFrame";

function describeSignInError(error: unknown): string {
  const isPopupBlocked =
    error instanceof Error && "code" in error && error.code === "ERR_WEB_BROWSER_BLOCKED";
  return isPopupBlocked ? t("signIn.popupBlocked") : describeError(error);
}

export function SignInScreen(): ReactElement {
  const { serverUrl } = useServices();
  const hasExpired = useAccountStore((state) => state.hasExpired);
  const [errorText, setErrorText] = useState<string | null>(null);
  const { runAction, isPending } = useAction(async () => {
    setErrorText(null);
    await signIn(serverUrl).catch((error: unknown) => setErrorText(describeSignInError(error)));
  });

  return (
    <WelcomeFrame title="Longlead" text={t("signIn.tagline")}>
      <Card className="mb-2">
        <Summary
          icon="message-text-outline"
          title={t("signIn.chatTitle")}
          detail={t("signIn.chatDetail")}
        />
        <Summary
          icon="phone-outline"
          title={t("signIn.callsTitle")}
          detail={t("signIn.callsDetail")}
        />
        <Summary
          icon="video-outline"
          title={t("signIn.videoTitle")}
          detail={t("signIn.videoDetail")}
        />
      </Card>
      {errorText !== null && <Notice tone="danger" text={errorText} />}
      {errorText === null && hasExpired && <Notice text={t("signIn.expired")} />}
      <Button label={t("signIn.action")} isBusy={isPending} onPress={runAction} />
      <Text variant="meta" className="text-center">
        {t("signIn.footnote")}
      </Text>
    </WelcomeFrame>
  );
}
