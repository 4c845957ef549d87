export const dataExport = { errors: {} };
