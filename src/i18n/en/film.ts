export const film = { errors: {} };
