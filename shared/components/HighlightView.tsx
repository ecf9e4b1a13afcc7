import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A rounded view whose background comes and goes. React Native flattens a view that has no background, and Android
 * later creates it from the changed props alone, which loses its `borderRadius`.
 */
export function HighlightView(props: ViewProps): ReactElement {
  return <View collapsable={false} {...props} />;
}
