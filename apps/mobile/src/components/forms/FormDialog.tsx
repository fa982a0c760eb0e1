import type { PropsWithChildren, ReactElement } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import type { ButtonVariant } from "@/components/ui/buttonVariants";
import { Dialog } from "@/components/ui/Dialog";
import { Notice } from "@/components/ui/Notice";
import { t } from "@/i18n";

import { useSubmit } from "./useSubmit";

interface FormDialogProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  onSubmit: (values: Output) => Promise<void>;
  onClose: () => void;
}

export function FormDialog<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values, Output>): ReactElement {
  const { submitForm, isSubmitting, formError } = useSubmit(form, onSubmit);
  const { isDirty } = form.formState;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      actions={
        <>
          <Button label={t("common.cancel")} variant="neutral" onPress={onClose} />
          <Button
            label={submitLabel}
            variant={submitVariant}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      {formError && <Notice tone="danger" text={formError} />}
    </Dialog>
  );
}
