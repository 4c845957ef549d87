export const almanac = { errors: {} };
