import BottomSheet from "@gorhom/bottom-sheet";
import { formatDay } from "@longlead/shared/format/time";
import type { ReactElement } from "react";
import { View } from "react-native";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { useLayout } from "@/components/layout/useLayout";
import { IconButton } from "@/components/ui/IconButton";
import { Summary } from "@/components/ui/Summary";
import { Text } from "@/components/ui/Text";
import { describePet, SPECIES_ICONS } from "@/features/clients/describeClient";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { Composer } from "@/features/thread/composer/Composer";
import { useThreadPaging } from "@/features/thread/queries";
import { Timeline } from "@/features/thread/timeline/Timeline";
import { t } from "@/i18n";
import { useCachedRecord } from "@/services/workspace/hooks";
import { useColors } from "@/theme/theme";

import { NotesEditor, NotesStatus } from "../NotesEditor";
import { useSessions } from "../queries";
import type { ConsultProps } from "./consultProps";

export type DrawerName = "notes" | "chat";

export const SHEET_HEIGHT_PERCENT = 70;
const SNAP_POINTS = [`${SHEET_HEIGHT_PERCENT}%`];

function NotesPanel({ session, pet }: ConsultProps): ReactElement {
  const { hasRail } = useLayout();
  const { now, timezone } = useTimeFormat();
  const lastConsult = useSessions("past", session.clientId).items.find(
    ({ petId, notes }) => petId === pet.id && notes,
  );
  return (
    <View className="flex-1 gap-3 px-5 pb-5">
      {hasRail && (
        <View className="flex-row">
          <Summary
            icon={SPECIES_ICONS[pet.species]}
            title={pet.name}
            detail={describePet(pet, now)}
          />
        </View>
      )}
      <NotesEditor session={session} />
      {lastConsult && (
        <View className="rounded-field bg-ground p-3.5">
          <Text variant="label" color="heading">
            {t("notes.lastConsult", { day: formatDay(lastConsult.scheduledAt, timezone, now) })}
          </Text>
          <Text variant="meta" numberOfLines={hasRail ? 5 : 2}>
            {lastConsult.notes}
          </Text>
        </View>
      )}
    </View>
  );
}

function ChatPanel({ client }: ConsultProps): ReactElement {
  const query = useThreadPaging(client.conversationId);
  const conversation = useCachedRecord("conversations", client.conversationId);
  return (
    <View className="flex-1 bg-ground">
      {conversation ? (
        <Timeline conversation={conversation} isMessagesOnly />
      ) : (
        <LoadStatus query={query} />
      )}
      <Composer client={client} isInConsult />
    </View>
  );
}

/** A side pane on a tablet, and a sheet on a phone. */
export function Drawer({
  name,
  onClose,
  ...consult
}: ConsultProps & { name: DrawerName; onClose: () => void }): ReactElement {
  const colors = useColors();
  const { hasRail } = useLayout();
  const content = (
    <View className="flex-1">
      <View className="flex-row items-center gap-2 py-2.5 pl-5 pr-2">
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          className="grow"
          maxFontSizeMultiplier={1.3}
        >
          {name === "notes" ? t("notes.title") : t("clients.chat")}
        </Text>
        {name === "notes" && <NotesStatus session={consult.session} />}
        <IconButton icon="close" variant="plain" label={t("common.close")} onPress={onClose} />
      </View>
      {name === "notes" ? <NotesPanel {...consult} /> : <ChatPanel {...consult} />}
    </View>
  );

  if (hasRail) return <View className="w-[360px] bg-card">{content}</View>;
  return (
    <BottomSheet
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enablePanDownToClose
      onClose={onClose}
      // The sheet's defaults present it as one slider, which hides its content from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={{ backgroundColor: colors.card, borderTopLeftRadius: 22, borderTopRightRadius: 22 }}
    >
      {content}
    </BottomSheet>
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}
