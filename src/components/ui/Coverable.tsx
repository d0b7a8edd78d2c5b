import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** While `isCovered`, its content is out of reach of fingers, keyboards and screen readers. */
export default function Coverable({
  isCovered,
  ...view
}: ViewProps & { isCovered: boolean }): ReactElement {
  return (
    <View
      {...view}
      {...Platform.select({ web: { inert: isCovered } })}
      aria-hidden={isCovered}
      collapsable={false}
      pointerEvents={isCovered ? 'none' : undefined}
    />
  );
}
