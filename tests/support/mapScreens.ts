import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from './apiMock';
import { venueActivities, venueMap } from './sampleVenue';

export function mockVenue(mapOverrides = {}) {
  apiMock.onGet('/map').reply(200, { ...venueMap, ...mapOverrides });
  apiMock.onGet('/activities').reply(200, { items: venueActivities });
}

/** Call before rendering. */
export function storePosition(nodeId: string, ageMinutes = 0) {
  const position = { nodeId, recordedAt: Date.now() - ageMinutes * 60_000 };
  return AsyncStorage.setItem('persist:mapPosition', JSON.stringify({ position: JSON.stringify(position) }));
}

/** The floor plan is drawn once its size is known, and jest computes no layout. */
export async function layOutMap() {
  const viewport = await screen.findByTestId('map-viewport');
  fireEvent(viewport, 'layout', { nativeEvent: { layout: { width: 390, height: 560 } } });
}
