export const locker = { errors: {} };
