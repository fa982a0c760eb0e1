import type { RemotePeer } from "@longlead/shared/room/mesh";
import type { Room } from "@longlead/shared/room/room";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { SPECIES_ICONS } from "@/features/clients/describeClient";
import { t } from "@/i18n";
import { VideoSurface } from "@/platform/VideoSurface";

import type { ConsultProps } from "./consultProps";

function Placeholder({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 bg-stage p-4">
      <Icon name={icon} size={56} color="onPrimary" />
      <Text color="onPrimary" className="text-center">
        {text}
      </Text>
    </View>
  );
}

function PeerTile({ peer }: { peer: RemotePeer }): ReactElement {
  return (
    <View className="flex-1">
      {/* In a browser the surface also plays the sound, so it stays while the camera is off. */}
      {peer.stream && (
        <VideoSurface
          stream={peer.stream}
          isLocal={false}
          label={t("consult.videoOf", { name: peer.name })}
        />
      )}
      {!peer.videoEnabled && <Placeholder icon="video-off-outline" text={t("consult.cameraOff")} />}
      <View className="m-3 flex-row">
        {peer.audioEnabled ? (
          <Tag label={peer.name} />
        ) : (
          <Tag
            tone="caution"
            icon="microphone-off"
            label={t("consult.peerMuted", { name: peer.name })}
          />
        )}
      </View>
    </View>
  );
}

/** The client fills the pane, and colleagues share a strip above. */
export function RemoteTiles({
  room,
  client,
  pet,
}: Omit<ConsultProps, "session"> & { room: Room }): ReactElement {
  const peers = useStore(room.store, (state) => state.peers);
  const clientPeer = peers.find(({ type }) => type === "client");
  const colleagues = peers.filter(({ type }) => type === "member");
  return (
    <View className="flex-1 gap-1">
      {colleagues.length > 0 && (
        <View className="h-1/4 flex-row gap-1">
          {colleagues.map((peer) => (
            <PeerTile key={peer.connectionId} peer={peer} />
          ))}
        </View>
      )}
      <View className="flex-1">
        {clientPeer ? (
          <PeerTile peer={clientPeer} />
        ) : (
          <Placeholder
            icon={SPECIES_ICONS[pet.species]}
            text={t("consult.waitingForClient", { name: client.firstName })}
          />
        )}
      </View>
    </View>
  );
}
