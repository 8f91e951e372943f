export const deviceLocation = {};
