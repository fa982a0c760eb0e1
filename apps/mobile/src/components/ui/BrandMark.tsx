import { Image } from "expo-image";
import type { ReactElement } from "react";

import markImage from "../../../assets/mark.png";

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Image source={markImage} accessibilityLabel="Longlead" style={{ width: size, height: size }} />
  );
}
