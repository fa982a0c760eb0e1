import { RequestError } from "@longlead/shared/api/errors";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { describeError } from "@/services/errors";

interface Submission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. What was typed stays in the form. */
  formError: string | undefined;
}

/** Validates, then runs `saveValues`, and shows the server's field errors beside their fields. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<void>,
): Submission {
  function showError(error: unknown): void {
    const fields = error instanceof RequestError ? Object.entries(error.fields ?? {}) : [];
    const ownFields = (fields as [FieldPath<Values>, string][]).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    for (const [name, message] of ownFields)
      form.setError(name, { message }, { shouldFocus: true });
    if (ownFields.length === 0) form.setError("root", { message: describeError(error) });
  }

  return {
    submitForm: () => void form.handleSubmit((values) => saveValues(values).catch(showError))(),
    isSubmitting: form.formState.isSubmitting,
    formError: form.formState.errors.root?.message,
  };
}
