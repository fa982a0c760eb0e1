import { useRef } from "react";
import { v4 as createUuid } from "uuid";

type RequestRunner = <Result>(
  key: string,
  sendRequest: (id: string) => Promise<Result>,
) => Promise<Result>;

/** Reuses one id for each `key` until its request succeeds, so that a retry cannot act twice. */
export function useRequestId(): RequestRunner {
  const idsRef = useRef(new Map<string, string>());
  return async function runWithRequestId(key, sendRequest) {
    const id = idsRef.current.get(key) ?? createUuid();
    idsRef.current.set(key, id);
    const result = await sendRequest(id);
    idsRef.current.delete(key);
    return result;
  };
}
