import { sampleMap } from '@/dev/sample-venue/sampleMap';
import sampleStations from '@/dev/sample-venue/sampleStations.json';

function addFloor(entry) {
  return { ...entry, floor: sampleMap.nodes.find(({ id }) => id === entry.nodeId).floor };
}

/** The sample venue as GET /map answers it. */
export const venueMap = {
  ...sampleMap,
  zones: sampleMap.zones.map(addFloor),
  amenities: sampleMap.amenities.map(addFloor),
};

/** The sample venue's stations as GET /activities lists them, each with one start time. */
export const venueActivities = sampleStations.map(({ firstStartTime, intervalMin, ...station }) => ({
  ...addFloor(station),
  startTimes: [firstStartTime],
  zoneName: sampleMap.zones.find(({ id }) => id === station.zoneId).name,
}));
