import { MAX_SMS_LENGTH } from "@longlead/shared/limits";
import type { MessageRoute } from "@longlead/shared/rules/identity";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { t } from "@/i18n";
import { useMembership } from "@/services/workspace/hooks";

import { describeRoute } from "../routeLabels";

interface RouteBarProps {
  route: MessageRoute;
  bodyLength: number;
  /** Omitted when the client has only one channel. */
  onSwitchChannel?: (channel: "app" | "sms") => void;
}

export function RouteBar({ route, bodyLength, onSwitchChannel }: RouteBarProps): ReactElement {
  const { practice } = useMembership();
  const otherChannel = route.channel === "app" ? "sms" : "app";
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Tag {...describeRoute(route, practice)} />
      {onSwitchChannel && (
        <TextButton
          label={t(`composer.switchTo.${otherChannel}`)}
          onPress={() => onSwitchChannel(otherChannel)}
        />
      )}
      {route.channel === "sms" && (
        <Text
          variant="meta"
          color={bodyLength > MAX_SMS_LENGTH ? "danger" : "quiet"}
          className="ml-auto"
        >
          {`${bodyLength.toLocaleString("en-US")}/${MAX_SMS_LENGTH.toLocaleString("en-US")}`}
        </Text>
      )}
    </View>
  );
}
