// Every room name starts with the practice id, so no event can cross between practices.

export function getStaffRoom(practiceId: string): string {
  return `${practiceId}/staff`;
}

export function getClientRoom(practiceId: string, conversationId: string): string {
  return `${practiceId}/conversation/${conversationId}`;
}

export function getSessionRoom(practiceId: string, sessionId: string): string {
  return `${practiceId}/session/${sessionId}`;
}

export function getConnectionRoom(
  practiceId: string,
  sessionId: string,
  connectionId: string,
): string {
  return `${getSessionRoom(practiceId, sessionId)}/${connectionId}`;
}
