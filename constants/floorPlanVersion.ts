/** The `map.version` of the catalog whose coordinates fit the floor plans in assets/art. Raise it with new images. */
export const FLOOR_PLAN_VERSION = 1;
