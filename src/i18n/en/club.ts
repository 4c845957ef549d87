export const club = { errors: {} };
