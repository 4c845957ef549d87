export const rosterImport = { errors: {} };
