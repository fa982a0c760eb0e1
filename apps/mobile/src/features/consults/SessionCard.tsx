import { getTimingBlocker } from "@longlead/shared/rules/sessionState";
import type { Session } from "@longlead/shared/schemas/sessions";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Summary } from "@/components/ui/Summary";
import { Tag } from "@/components/ui/Tag";
import { Touchable } from "@/components/ui/Touchable";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { t } from "@/i18n";
import { useIsOffline } from "@/services/workspace/hooks";

import { describeDuration, describeStatus } from "./describeSession";

export function SessionCard({ session, title }: { session: Session; title: string }): ReactElement {
  const { now, formatMoment } = useTimeFormat();
  const isOffline = useIsOffline();
  const isClosed = getTimingBlocker(session, now) === "session_closed";
  const booking = [
    formatMoment(session.scheduledAt),
    describeDuration(session),
    session.hostName,
  ].join(", ");

  return (
    <Card className="flex-row flex-wrap items-center justify-end">
      <Touchable
        onPress={() => router.push(`/video/${session.id}`)}
        className="shrink grow basis-48"
      >
        <Summary
          icon={isClosed ? "file-document-outline" : "video-outline"}
          title={title}
          detail={session.notes ? `${booking}. ${session.notes.replace(/\s+/g, " ")}` : booking}
          badge={<Tag {...describeStatus(session)} />}
        />
      </Touchable>

      {!isClosed && (
        <Button
          label={t("video.join")}
          variant="accent"
          isDisabled={isOffline}
          onPress={() => router.push(`/consult/${session.id}`)}
        />
      )}
    </Card>
  );
}
