export const documents = [];

export const rows = [];
