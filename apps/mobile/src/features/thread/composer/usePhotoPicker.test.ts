import { act, renderHook } from "@testing-library/react-native";
import { createMMKV } from "react-native-mmkv";

import { usePhotoPicker } from "./usePhotoPicker";

const mockStorage = createMMKV({ id: "member" });

jest.mock("@/services/workspace/hooks", () => ({ useWorkspace: () => ({ storage: mockStorage }) }));
jest.mock("./pickPhoto", () => ({
  pickPhoto: () => new Promise(() => undefined),
  recoverPhoto: async () => ({ uri: "file:///photo.jpg" }),
}));

test("a photo taken while Android closed the app returns to its own conversation only", async () => {
  const beforeRestart = renderHook(() => usePhotoPicker("dana", jest.fn()));
  await act(async () => beforeRestart.result.current(true));
  beforeRestart.unmount();

  const attachedIds: string[] = [];
  for (const id of ["owen", "dana"])
    renderHook(() => usePhotoPicker(id, async () => void attachedIds.push(id)));
  await act(() => Promise.resolve());

  expect(attachedIds).toEqual(["dana"]);
});
