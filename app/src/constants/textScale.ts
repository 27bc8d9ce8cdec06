/** Phones scale text themselves, so the type sizes are used as they stand. */
export const TEXT_SCALE: number = 1;
