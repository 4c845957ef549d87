export const leaderboards = { errors: {} };
