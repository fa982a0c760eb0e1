import { zodResolver } from "@hookform/resolvers/zod";
import { clientsApi } from "@longlead/shared/api/clients";
import { formatFullDateTime } from "@longlead/shared/format/time";
import { type Pet, type Vcpr, vcprWithdrawalSchema } from "@longlead/shared/schemas/clients";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { FormDialog } from "@/components/forms/FormDialog";
import { FormTextField } from "@/components/forms/FormTextField";
import { LoadStatus } from "@/components/layout/LoadStatus";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";

import { ConfirmRelationshipButton } from "./ConfirmRelationshipButton";

interface PetDialogProps {
  pet: Pet;
  onClose: () => void;
}

function WithdrawDialog({ pet, onClose }: PetDialogProps): ReactElement {
  const { api } = useWorkspace();
  const form = useForm({
    defaultValues: { reason: "" },
    resolver: zodResolver(vcprWithdrawalSchema),
  });
  return (
    <FormDialog
      title={t("relationship.withdrawTitle", { pet: pet.name })}
      form={form}
      submitLabel={t("relationship.withdraw")}
      submitVariant="danger"
      onClose={onClose}
      onSubmit={(body) =>
        api.sendRequest(clientsApi.withdrawVcpr, { id: pet.id, body }).then(onClose)
      }
    >
      <Text>{t("relationship.withdrawText")}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t("relationship.reason")}
        multiline
        className="h-20"
      />
    </FormDialog>
  );
}

function HistoryEntry({ vcpr }: { vcpr: Vcpr }): ReactElement {
  const { timezone } = useMembership().practice;
  return (
    <View className="gap-0.5 border-t border-hairline pt-3">
      <Text variant="strong">{t("relationship.confirmedBy", { name: vcpr.confirmedByName })}</Text>
      <Text variant="meta">{formatFullDateTime(vcpr.confirmedAt, timezone)}</Text>
      {vcpr.note !== "" && <Text selectable>{vcpr.note}</Text>}
      {vcpr.withdrawnAt !== null && (
        <Text variant="meta" color="danger">
          {t("relationship.withdrawnBy", {
            name: vcpr.withdrawnByName,
            date: formatFullDateTime(vcpr.withdrawnAt, timezone),
            reason: vcpr.withdrawalReason,
          })}
        </Text>
      )}
    </View>
  );
}

export function HistoryDialog({ pet, onClose }: PetDialogProps): ReactElement {
  const { api } = useWorkspace();
  const isVet = useMembership().member.role === "vet";
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const query = useQuery({
    queryKey: ["vcprs", pet.id, pet.vcpr?.id],
    queryFn: () => api.sendRequest(clientsApi.listVcprs, { id: pet.id }),
    staleTime: 0,
  });

  if (isWithdrawing) return <WithdrawDialog pet={pet} onClose={() => setIsWithdrawing(false)} />;
  return (
    <Dialog
      title={t("relationship.historyFor", { pet: pet.name })}
      onClose={onClose}
      actions={
        <>
          <Button label={t("common.close")} variant="neutral" onPress={onClose} />
          {isVet && pet.vcpr && (
            <Button
              label={t("relationship.withdraw")}
              variant="dangerTinted"
              onPress={() => setIsWithdrawing(true)}
            />
          )}
          <ConfirmRelationshipButton pet={pet} />
        </>
      }
    >
      {query.data ? (
        query.data.items.map((vcpr) => <HistoryEntry key={vcpr.id} vcpr={vcpr} />)
      ) : (
        <LoadStatus query={query} />
      )}
      {query.data?.items.length === 0 && <Text color="quiet">{t("relationship.noHistory")}</Text>}
    </Dialog>
  );
}
