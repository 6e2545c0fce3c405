import { View, type ViewProps } from 'react-native';

/**
 * Hides what an overlay covers from screen readers. Android flattens a view that only lays out, unless it is
 * hidden, so without `collapsable` each change would re-parent everything inside.
 */
export function Coverable({ covered, ...props }: ViewProps & { covered: boolean }) {
  return <View collapsable={false} aria-hidden={covered} {...props} />;
}
