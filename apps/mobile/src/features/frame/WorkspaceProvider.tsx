import { practicesApi } from "@longlead/shared/api/practices";
import type { Practice } from "@longlead/shared/schemas/practices";
import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from "react";
import { Portal } from "react-native-paper";

import { handleAccessLoss } from "@/features/sign-in/accountActions";
import { useServices } from "@/services/services";
import { createWorkspace } from "@/services/workspace/createWorkspace";
import { WorkspaceContext } from "@/services/workspace/hooks";
import { queryKeys } from "@/services/workspace/recordCache";
import type { SignedInAccount } from "@/stores/account";

export function WorkspaceProvider({
  account,
  practice,
  children,
}: PropsWithChildren<{ account: SignedInAccount; practice: Practice }>): ReactElement | null {
  const { serverUrl } = useServices();
  const [workspace] = useState(() =>
    createWorkspace({
      ...account,
      serverUrl,
      practice,
      onAccessLost: (error) => handleAccessLoss(error, practice.id),
    }),
  );
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    void workspace.open().then(() => setIsOpen(true));
    return workspace.close;
  }, [workspace]);

  const { data: membership = workspace.initialMembership } = useQuery(
    {
      queryKey: queryKeys.membership,
      queryFn: () => workspace.api.sendRequest(practicesApi.getMembership, {}),
      enabled: isOpen,
      structuralSharing: true,
    },
    workspace.queryClient,
  );
  const context = useMemo(() => ({ workspace, membership }), [workspace, membership]);

  if (!isOpen) return null;
  return (
    <QueryClientProvider client={workspace.queryClient}>
      <WorkspaceContext value={context}>
        {/* Dialogs render in this host, so that they can read the workspace. */}
        <Portal.Host>{children}</Portal.Host>
      </WorkspaceContext>
    </QueryClientProvider>
  );
}
