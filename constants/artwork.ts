/** Metro resolves a bundled image to a numeric asset id. */
export type ImageAsset = number;

export const illustrations = {
  'logo-mark': { source: require('@/assets/art/logo-mark.webp'), aspectRatio: 1 },
  'logo-lockup': { source: require('@/assets/art/logo-lockup.webp'), aspectRatio: 517 / 120 },
  'logo-lockup-dark': { source: require('@/assets/art/logo-lockup-dark.webp'), aspectRatio: 517 / 120 },
  'mino-coin': { source: require('@/assets/art/mino-coin.webp'), aspectRatio: 1 },
  'welcome-hero': { source: require('@/assets/art/welcome-hero.webp'), aspectRatio: 780 / 820 },
  'skyline-strip': { source: require('@/assets/art/skyline-strip.webp'), aspectRatio: 780 / 200 },
  'promotion-parade': { source: require('@/assets/art/promotion-parade.webp'), aspectRatio: 360 / 260 },
  'event-thumbnail': { source: require('@/assets/art/event-thumbnail.webp'), aspectRatio: 1 },
  'add-card': { source: require('@/assets/art/add-card.webp'), aspectRatio: 4 / 3 },
  'email-code': { source: require('@/assets/art/email-code.webp'), aspectRatio: 4 / 3 },
  'empty-children': { source: require('@/assets/art/empty-children.webp'), aspectRatio: 4 / 3 },
  'empty-inbox': { source: require('@/assets/art/empty-inbox.webp'), aspectRatio: 4 / 3 },
  'empty-plan': { source: require('@/assets/art/empty-plan.webp'), aspectRatio: 4 / 3 },
  'empty-tickets': { source: require('@/assets/art/empty-tickets.webp'), aspectRatio: 4 / 3 },
  offline: { source: require('@/assets/art/offline.webp'), aspectRatio: 4 / 3 },
  'payment-failed': { source: require('@/assets/art/payment-failed.webp'), aspectRatio: 4 / 3 },
  'payment-success': { source: require('@/assets/art/payment-success.webp'), aspectRatio: 4 / 3 },
} satisfies Record<string, { source: ImageAsset; aspectRatio: number }>;

export type IllustrationName = keyof typeof illustrations;

export const CHILD_AVATAR_IDS = ['child-1', 'child-2', 'child-3', 'child-4'] as const;
export const ADULT_AVATAR_IDS = ['adult-1', 'adult-2', 'adult-3'] as const;

const avatars: Record<string, ImageAsset> = {
  'child-1': require('@/assets/art/avatars/child-1.webp'),
  'child-2': require('@/assets/art/avatars/child-2.webp'),
  'child-3': require('@/assets/art/avatars/child-3.webp'),
  'child-4': require('@/assets/art/avatars/child-4.webp'),
  'adult-1': require('@/assets/art/avatars/adult-1.webp'),
  'adult-2': require('@/assets/art/avatars/adult-2.webp'),
  'adult-3': require('@/assets/art/avatars/adult-3.webp'),
};

const stationPortraits: Record<string, ImageAsset> = {
  'ambulance-station': require('@/assets/art/stations/ambulance-station.webp'),
  'art-studio': require('@/assets/art/stations/art-studio.webp'),
  'car-garage': require('@/assets/art/stations/car-garage.webp'),
  'chocolate-factory': require('@/assets/art/stations/chocolate-factory.webp'),
  'dental-clinic': require('@/assets/art/stations/dental-clinic.webp'),
  'ferry-pier': require('@/assets/art/stations/ferry-pier.webp'),
  'fire-station': require('@/assets/art/stations/fire-station.webp'),
  'flight-academy': require('@/assets/art/stations/flight-academy.webp'),
  hospital: require('@/assets/art/stations/hospital.webp'),
  'ice-cream-shop': require('@/assets/art/stations/ice-cream-shop.webp'),
  'mino-bank': require('@/assets/art/stations/mino-bank.webp'),
  pharmacy: require('@/assets/art/stations/pharmacy.webp'),
  pizzeria: require('@/assets/art/stations/pizzeria.webp'),
  'police-station': require('@/assets/art/stations/police-station.webp'),
  'radio-station': require('@/assets/art/stations/radio-station.webp'),
  'robot-workshop': require('@/assets/art/stations/robot-workshop.webp'),
  'science-lab': require('@/assets/art/stations/science-lab.webp'),
  'search-and-rescue': require('@/assets/art/stations/search-and-rescue.webp'),
  'simit-bakery': require('@/assets/art/stations/simit-bakery.webp'),
  'space-centre': require('@/assets/art/stations/space-centre.webp'),
  theatre: require('@/assets/art/stations/theatre.webp'),
  'tram-depot': require('@/assets/art/stations/tram-depot.webp'),
  'tv-studio': require('@/assets/art/stations/tv-studio.webp'),
  'vet-clinic': require('@/assets/art/stations/vet-clinic.webp'),
};

const zoneScenes: Record<string, ImageAsset> = {
  emergency: require('@/assets/art/zone-emergency.webp'),
  food: require('@/assets/art/zone-food.webp'),
  health: require('@/assets/art/zone-health.webp'),
  media: require('@/assets/art/zone-media.webp'),
  science: require('@/assets/art/zone-science.webp'),
  transport: require('@/assets/art/zone-transport.webp'),
};

const floorPlans: Record<number, ImageAsset> = {
  1: require('@/assets/art/floor-1.webp'),
  2: require('@/assets/art/floor-2.webp'),
};

export function getAvatarImage(avatarId: string): ImageAsset | undefined {
  return avatars[avatarId];
}

/** The venue can add a zone after this release, so an unknown `zoneId` gets the city scene. */
export function getZoneScene(zoneId: string): ImageAsset {
  return zoneScenes[zoneId] ?? illustrations['welcome-hero'].source;
}

/** The venue can add a station after this release, so an unknown `activityId` gets its zone's scene. */
export function getStationPortrait(activityId: string, zoneId: string): ImageAsset {
  return stationPortraits[activityId] ?? getZoneScene(zoneId);
}

export function hasStationPortrait(activityId: string): boolean {
  return activityId in stationPortraits;
}

export function getFloorPlan(floor: number): ImageAsset | undefined {
  return floorPlans[floor];
}
