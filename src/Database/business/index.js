export const rows = {
    business: { table: "businesses" },
    location: { table: "locations" },
    member: { table: "members" },
};

export const caches = [];
