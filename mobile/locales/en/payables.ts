export const payables = {};
