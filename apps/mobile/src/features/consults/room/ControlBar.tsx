import type { ReactElement } from "react";
import { View } from "react-native";

import { useLayout } from "@/components/layout/useLayout";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/i18n";

import type { CallControl } from "./useMediaControls";

function RoundButton({
  label,
  icon,
  onPress,
  isDisabled,
  fillClassName,
}: CallControl & { fillClassName: string }): ReactElement {
  const { hasRail } = useLayout();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      className={`max-w-20 flex-1 items-center gap-1 ${isDisabled ? "opacity-45" : ""}`}
    >
      <View
        className={`items-center justify-center rounded-full ${hasRail ? "h-14 w-14" : "h-12 w-12"} ${fillClassName}`}
      >
        <Icon name={icon} size={26} color="onPrimary" />
      </View>
      <Text variant="pill" color="onPrimary" className="text-center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ControlBar({
  controls,
  onEnd,
}: {
  controls: CallControl[];
  onEnd: () => void;
}): ReactElement {
  return (
    <View className="flex-row justify-center px-1 pb-4 pt-3">
      {controls.map((control, index) => (
        <RoundButton
          key={index}
          {...control}
          fillClassName={control.isActive ? "bg-accent" : "bg-stageControl"}
        />
      ))}
      <RoundButton
        label={t("consult.end")}
        icon="phone-hangup-outline"
        onPress={onEnd}
        fillClassName="bg-dangerFill"
      />
    </View>
  );
}
