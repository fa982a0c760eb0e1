import { zodResolver } from "@hookform/resolvers/zod";
import { clientsApi } from "@longlead/shared/api/clients";
import { type Pet, vcprInputSchema } from "@longlead/shared/schemas/clients";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { FormDialog } from "@/components/forms/FormDialog";
import { FormTextField } from "@/components/forms/FormTextField";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";

function ConfirmDialog({ pet, onClose }: { pet: Pet; onClose: () => void }): ReactElement {
  const { api } = useWorkspace();
  const { member } = useMembership();
  const form = useForm({ defaultValues: { note: "" }, resolver: zodResolver(vcprInputSchema) });
  return (
    <FormDialog
      title={t("relationship.confirmTitle", { pet: pet.name })}
      form={form}
      submitLabel={t("relationship.attest")}
      submitVariant="accent"
      onClose={onClose}
      onSubmit={(body) =>
        api.sendRequest(clientsApi.confirmVcpr, { id: pet.id, body }).then(onClose)
      }
    >
      <Text>{t("relationship.attestation", { pet: pet.name })}</Text>
      <FormTextField
        control={form.control}
        name="note"
        label={t("relationship.note")}
        placeholder={t("relationship.noteExample")}
        multiline
        className="h-20"
      />
      <Text variant="meta">{t("relationship.recordedAs", { name: member.displayName })}</Text>
    </FormDialog>
  );
}

/** Renders nothing for support staff. */
export function ConfirmRelationshipButton({ pet }: { pet: Pet }): ReactElement | null {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (useMembership().member.role !== "vet") return null;
  return (
    <>
      <Button
        label={pet.vcpr ? t("relationship.confirmAgain") : t("relationship.confirm")}
        variant="accent"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <ConfirmDialog pet={pet} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
