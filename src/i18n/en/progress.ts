export const progress = { errors: {} };
