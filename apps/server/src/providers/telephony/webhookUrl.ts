import type { PracticeScope } from "../../context";

export function buildWebhookUrl(
  { settings, practiceId }: PracticeScope,
  path: string,
  query: Record<string, string>,
): string {
  return `${settings.PUBLIC_URL}/api/telephony/${practiceId}/${path}?${new URLSearchParams(query).toString()}`;
}
