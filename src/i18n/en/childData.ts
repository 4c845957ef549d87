export const childData = { errors: {} };
