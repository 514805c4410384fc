import { useMemo } from 'react';

import { Drawing } from '../drawing/Drawing';
import { ILLUSTRATIONS } from '../drawing/illustrations';
import { useColors } from '../theme';

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export function Illustration({ name, height = 170 }: { name: IllustrationName; height?: number }) {
  const colors = useColors();
  const shapes = useMemo(() => ILLUSTRATIONS[name](colors), [name, colors]);
  return <Drawing shapes={shapes} height={height} />;
}
