export const resultsImport = { errors: {} };
