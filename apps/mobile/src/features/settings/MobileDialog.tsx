import { zodResolver } from "@hookform/resolvers/zod";
import { practicesApi } from "@longlead/shared/api/practices";
import { mobileChangeSchema, mobileConfirmationSchema } from "@longlead/shared/schemas/practices";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { FormDialog } from "@/components/forms/FormDialog";
import { FormTextField } from "@/components/forms/FormTextField";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";
import { queryKeys } from "@/services/workspace/recordCache";

function CodeDialog({
  number,
  onRestart,
  onClose,
}: {
  number: string;
  onRestart: () => void;
  onClose: () => void;
}): ReactElement {
  const { api, queryClient } = useWorkspace();
  const form = useForm({
    defaultValues: { code: "" },
    resolver: zodResolver(mobileConfirmationSchema),
  });

  async function submitCode(body: { code: string }): Promise<void> {
    queryClient.setQueryData(
      queryKeys.membership,
      await api.sendRequest(practicesApi.confirmMobile, { body }),
    );
    onClose();
  }
  return (
    <FormDialog
      title={t("mobile.codeTitle")}
      form={form}
      submitLabel={t("mobile.confirm")}
      onSubmit={submitCode}
      onClose={onClose}
    >
      <Text>{t("mobile.codeText", { number })}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t("mobile.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button label={t("mobile.newCode")} variant="plain" onPress={onRestart} />
    </FormDialog>
  );
}

export function MobileDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { api, queryClient } = useWorkspace();
  const { hasProvider } = useMembership().practice;
  const [pendingNumber, setPendingNumber] = useState<string | null>(null);
  const form = useForm({
    defaultValues: { mobileE164: "" },
    resolver: zodResolver(mobileChangeSchema),
  });

  async function submitNumber(body: { mobileE164: string }): Promise<void> {
    const { codeSent } = await api.sendRequest(practicesApi.changeMobile, { body });
    if (codeSent) return setPendingNumber(body.mobileE164);
    await queryClient.invalidateQueries({ queryKey: queryKeys.membership });
    onClose();
  }

  if (pendingNumber)
    return (
      <CodeDialog
        number={pendingNumber}
        onRestart={() => setPendingNumber(null)}
        onClose={onClose}
      />
    );
  return (
    <FormDialog
      title={t("mobile.title")}
      form={form}
      submitLabel={hasProvider ? t("mobile.sendCode") : t("common.save")}
      onSubmit={submitNumber}
      onClose={onClose}
    >
      {hasProvider && <Text>{t("mobile.text")}</Text>}
      <FormTextField
        control={form.control}
        name="mobileE164"
        label={t("clientForm.mobile")}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
      />
    </FormDialog>
  );
}
