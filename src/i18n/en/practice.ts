export const practice = { errors: {} };
