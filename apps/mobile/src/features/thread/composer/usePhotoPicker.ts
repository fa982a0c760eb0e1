import { useEffect, useEffectEvent } from "react";

import { showError } from "@/services/errors";
import { useAction } from "@/services/useAction";
import { useWorkspace } from "@/services/workspace/hooks";

import { pickPhoto, recoverPhoto } from "./pickPhoto";
import type { CapturedMedia } from "./useDraft";

/** Android may close the app while the camera is open. This names the photo's conversation. */
const OPEN_PICKER_KEY = "openPhotoPicker";

/** Returns the function that opens the picker. */
export function usePhotoPicker(
  conversationId: string,
  onPicked: (photo: CapturedMedia) => Promise<void>,
): (isCameraAvailable: boolean) => void {
  const { storage } = useWorkspace();

  const attachInterruptedPhoto = useEffectEvent(async () => {
    if (storage.getString(OPEN_PICKER_KEY) !== conversationId) return;
    storage.remove(OPEN_PICKER_KEY);
    const photo = await recoverPhoto();
    if (photo) await onPicked(photo);
  });
  useEffect(() => void attachInterruptedPhoto().catch(showError), []);

  return useAction(async (isCameraAvailable: boolean) => {
    storage.set(OPEN_PICKER_KEY, conversationId);
    const photo = await pickPhoto(isCameraAvailable).finally(() => storage.remove(OPEN_PICKER_KEY));
    if (photo) await onPicked(photo);
  }).runAction;
}
