export const stopwatch = { errors: {} };
