import { zodResolver } from "@hookform/resolvers/zod";
import { clientsApi } from "@longlead/shared/api/clients";
import { formatClientName } from "@longlead/shared/format/names";
import type { Client, ClientInput } from "@longlead/shared/schemas/clients";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { FormTextField } from "@/components/forms/FormTextField";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { useSubmit } from "@/components/forms/useSubmit";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { t } from "@/i18n";
import { openSection } from "@/services/navigation";
import { useAction } from "@/services/useAction";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";
import { askToConfirm } from "@/stores/feedback";

import { type ClientFormValues, createClientFormSchema, getFormValues } from "./clientFormSchema";
import { PetFields } from "./PetFields";

/** Edits `client`, or adds a new one when it is omitted. */
export function ClientForm({ client }: { client?: Client }): ReactElement {
  const { api, cache } = useWorkspace();
  const { country } = useMembership().practice;
  const [defaultValues] = useState(() => getFormValues(client, country));
  const form = useForm<ClientFormValues, unknown, ClientInput>({
    defaultValues,
    resolver: zodResolver(createClientFormSchema(country)),
  });
  const { control, formState } = form;
  const allowLeaving = useDiscardGuard(formState.isDirty);

  /** Sends only the edited fields, so that a colleague's simultaneous edit of another survives. */
  function updateClient(id: string, values: ClientInput): Promise<Client> {
    const isEdited = (name: keyof ClientInput): boolean =>
      JSON.stringify(form.getValues(name)) !== JSON.stringify(defaultValues[name]);
    const edits = Object.fromEntries(
      Object.entries(values).filter(([name]) => isEdited(name as keyof ClientInput)),
    );
    return api.sendRequest(clientsApi.updateClient, {
      id,
      body: { ...edits, knownPetIds: defaultValues.pets.flatMap((pet) => pet.id ?? []) },
    });
  }

  const { submitForm, isSubmitting, formError } = useSubmit(form, async (values) => {
    const saved = await (client
      ? updateClient(client.id, values)
      : api.sendRequest(clientsApi.createClient, { body: values }));
    cache.storeChanges({ clients: [saved] });
    allowLeaving();
    router.dismissTo(`/clients/${saved.id}`);
  });

  const deletion = useAction(async (target: Client) => {
    const title = t("clientForm.deleteTitle", { name: formatClientName(target) });
    if (
      !(await askToConfirm({
        title,
        text: t("clientForm.deleteText"),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      }))
    )
      return;
    cache.storeChanges({
      clients: [await api.sendRequest(clientsApi.deleteClient, { id: target.id })],
    });
    allowLeaving();
    openSection("clients");
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={client ? t("clientForm.editTitle") : t("clientForm.newTitle")}
          parentHref={client ? `/clients/${client.id}` : "/clients"}
        />
      }
      footer={
        <>
          {formError && <Notice tone="danger" title={t("common.notSaved")} text={formError} />}
          <Button label={t("common.save")} isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="firstName"
          label={t("clientForm.firstName")}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="lastName"
          label={t("clientForm.lastName")}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="mobileE164"
          label={t("clientForm.mobile")}
          inputMode="tel"
          autoComplete="off"
        />
        {client?.companionLinked && formState.dirtyFields.mobileE164 && (
          <Notice text={t("clientForm.numberChangeWarning")} />
        )}
        <FormTextField
          control={control}
          name="email"
          label={t("clientForm.email")}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <PetFields control={control} />
      {client && (
        <Button
          label={t("clientForm.delete")}
          icon="trash-can-outline"
          variant="dangerTinted"
          isBusy={deletion.isPending}
          onPress={() => deletion.runAction(client)}
        />
      )}
    </Screen>
  );
}
