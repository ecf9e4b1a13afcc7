import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { IconName } from './Icon';

function isIconName(name: string): name is IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name);
}

/** The venue names the icons of its catalog, so a name that this release's font lacks gets a general one. */
export function toIconName(name: string): IconName {
  return isIconName(name) ? name : 'star-outline';
}
