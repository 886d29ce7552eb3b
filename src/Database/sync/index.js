export const rows = {};

export const caches = [];
