import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { VenueMapBrowser } from '@/components/map/VenueMapBrowser';

export function MapScreen({ route, navigation }: ScreenProps<'Map'>): ReactElement {
  return <VenueMapBrowser selection={route.params ?? {}} onSelectionChange={navigation.replaceParams} />;
}
