export const schedule = { errors: {} };
