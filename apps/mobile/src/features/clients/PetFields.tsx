import { type ClientInput, speciesSchema } from "@longlead/shared/schemas/clients";
import type { ReactElement } from "react";
import { type Control, Controller, useFieldArray } from "react-hook-form";
import { View } from "react-native";

import { ChoiceField } from "@/components/forms/ChoiceGroup";
import { FormTextField } from "@/components/forms/FormTextField";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { t } from "@/i18n";

import type { ClientFormValues } from "./clientFormSchema";
import { SPECIES_ICONS } from "./describeClient";

export function PetFields({
  control,
}: {
  control: Control<ClientFormValues, unknown, ClientInput>;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: "pets" });
  const speciesChoices = speciesSchema.options.map((value) => ({
    value,
    label: t(`species.${value}`),
    icon: SPECIES_ICONS[value],
  }));

  return (
    <>
      <SectionHeading title={t("clients.pets")} />
      {fields.map((petField, index) => (
        <Card key={petField.id}>
          <FormTextField
            control={control}
            name={`pets.${index}.name`}
            label={t("clientForm.petName")}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
          <Controller
            control={control}
            name={`pets.${index}.species`}
            render={({ field }) => (
              <ChoiceField
                label={t("clientForm.species")}
                choices={speciesChoices}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name={`pets.${index}.birthDate`}
            label={t("clientForm.birthDate")}
            placeholder={t("clientForm.birthDateFormat")}
            keyboardType="numbers-and-punctuation"
            autoComplete="off"
          />
          <View className="items-end">
            <Button
              label={t("clientForm.removePet")}
              icon="close"
              variant="plain"
              onPress={() => remove(index)}
            />
          </View>
        </Card>
      ))}
      <Button
        label={t("clientForm.addPet")}
        icon="plus"
        variant="neutral"
        onPress={() =>
          append(
            { name: "", species: "dog", birthDate: "" },
            { focusName: `pets.${fields.length}.name` },
          )
        }
      />
    </>
  );
}
