import { iconSvg, type IconName } from '@lukoshko/core';
import type { ReactNode } from 'react';

export function artUrl(name: IconName): string {
  return `data:image/svg+xml,${encodeURIComponent(iconSvg(name))}`;
}

export function Art({ name, size }: { name: IconName; size: number }): ReactNode {
  return <img src={artUrl(name)} width={size} height={size} alt="" />;
}
