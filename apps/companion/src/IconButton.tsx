import type { ComponentProps, ReactElement } from "react";

export function IconButton({
  iconPath,
  label,
  ...props
}: ComponentProps<"button"> & { iconPath: string; label: string }): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      {...props}
      className={`icon ${props.className ?? ""}`}
    >
      <svg viewBox="0 0 24 24" width={24} height={24} aria-hidden>
        <path d={iconPath} fill="currentColor" />
      </svg>
    </button>
  );
}
