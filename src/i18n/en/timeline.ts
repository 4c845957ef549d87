export const timeline = { errors: {} };
