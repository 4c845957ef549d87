export const marks = { errors: {} };
