import type { Client } from "@longlead/shared/schemas/clients";
import { type ReactElement, useState } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";

import { ChoiceField } from "@/components/forms/ChoiceGroup";
import { FieldError } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Summary } from "@/components/ui/Summary";
import { Text } from "@/components/ui/Text";
import { ClientPicker } from "@/features/clients/ClientPicker";
import { describeClient, SPECIES_ICONS } from "@/features/clients/describeClient";
import { t } from "@/i18n";
import { useMembership, useRecord } from "@/services/workspace/hooks";

import { describeClientNotice } from "../clientNotice";
import { UnconfirmedPetNotice } from "../UnconfirmedPetNotice";
import { getOnlyPetId, type ScheduleValues } from "./scheduleFormSchema";

/** `isFixed` applies when rescheduling, which changes neither the client nor the pet. */
export function PatientFields({
  form: { control },
  isFixed,
}: {
  form: UseFormReturn<ScheduleValues>;
  isFixed: boolean;
}): ReactElement {
  const { practice } = useMembership();
  const clientId = useController({ control, name: "clientId" });
  const petId = useController({ control, name: "petId" });
  const [client] = useRecord("clients", clientId.field.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pets = client?.pets.filter(({ id }) => !isFixed || id === petId.field.value) ?? [];

  function pickClient(picked: Client): void {
    clientId.field.onChange(picked.id);
    petId.field.onChange(getOnlyPetId(picked));
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-2">
        {client && <Summary {...describeClient(client, practice.country)} detail={undefined} />}
        {!isFixed && (
          <Button
            label={client ? t("common.change") : t("schedule.chooseClient")}
            variant="neutral"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </View>
      <FieldError message={clientId.fieldState.error?.message} />
      {client && pets.length === 0 && <Notice text={t("video.needsPet")} />}
      {pets.length > 0 && (
        <ChoiceField
          label={t("record.pet")}
          choices={pets.map(({ id, name, species }) => ({
            value: id,
            label: name,
            icon: SPECIES_ICONS[species],
          }))}
          value={petId.field.value}
          onChange={petId.field.onChange}
          error={petId.fieldState.error?.message}
        />
      )}
      <UnconfirmedPetNotice pet={pets.find(({ id }) => id === petId.field.value)} />
      {client && <Text variant="meta">{describeClientNotice(client, practice)}</Text>}
      {isPickerOpen && (
        <ClientPicker
          title={t("schedule.chooseClient")}
          onPick={pickClient}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
