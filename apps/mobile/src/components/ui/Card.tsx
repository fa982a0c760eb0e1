import { cardShadow } from "@longlead/shared/theme/tokens";
import type { PropsWithChildren, ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { Touchable } from "./Touchable";

export function Card({ className = "", ...props }: ViewProps): ReactElement {
  return (
    <View
      {...props}
      className={`gap-3 rounded-card bg-card p-4 ${className}`}
      style={{ boxShadow: cardShadow }}
    />
  );
}

interface CardButtonProps extends PropsWithChildren {
  onPress: () => void;
  isSelected?: boolean;
}

export function CardButton({ onPress, isSelected, children }: CardButtonProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      className={`flex-row items-center gap-2.5 rounded-card border-2 bg-card p-3 ${isSelected ? "border-accent" : "border-card"}`}
      style={{ boxShadow: cardShadow }}
    >
      {children}
    </Touchable>
  );
}
