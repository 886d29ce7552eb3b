export const rows = { staff: { table: "staff" } };

export const caches = [];
