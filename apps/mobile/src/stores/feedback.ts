import { create } from "zustand";

import type { ButtonProps } from "@/components/ui/Button";
import { t } from "@/i18n";

type ChoiceButton = Pick<ButtonProps, "label" | "variant" | "icon">;

interface PromptText {
  title: string;
  text?: string;
  cancelLabel?: string;
}

export interface Prompt extends PromptText {
  choices: ChoiceButton[];
  submitAnswer: (choiceIndex: number | null) => void;
}

export const useFeedbackStore = create<{ prompts: Prompt[]; toast: string | null }>(() => ({
  prompts: [],
  toast: null,
}));

export function showToast(toast: string): void {
  useFeedbackStore.setState({ toast });
}

export function dismissToast(): void {
  useFeedbackStore.setState({ toast: null });
}

export function cancelPrompts(): void {
  for (const prompt of useFeedbackStore.getState().prompts) prompt.submitAnswer(null);
}

/** Resolves with the chosen value, or with undefined when the dialog is cancelled. */
export function askToChoose<const Value>(
  request: PromptText & { choices: (ChoiceButton & { value: Value })[] },
): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const prompt: Prompt = {
      ...request,
      submitAnswer(choiceIndex) {
        useFeedbackStore.setState(({ prompts }) => ({
          prompts: prompts.filter((other) => other !== prompt),
        }));
        resolve(choiceIndex === null ? undefined : request.choices[choiceIndex]?.value);
      },
    };
    useFeedbackStore.setState(({ prompts }) => ({ prompts: [...prompts, prompt] }));
  });
}

export async function askToConfirm({
  confirmLabel,
  isDestructive,
  ...text
}: PromptText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  return (
    (await askToChoose({
      ...text,
      choices: [
        { label: confirmLabel, variant: isDestructive ? "danger" : "primary", value: true },
      ],
    })) ?? false
  );
}

export async function showExplanation(title: string, text: string): Promise<void> {
  await askToChoose({ title, text, choices: [], cancelLabel: t("common.ok") });
}
