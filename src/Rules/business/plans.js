export const PLANS = ["free", "pro"];

export const FREE_LIMITS = { products: 100, locations: 1, activityDays: 30 };

export const isPro = business => business.plan === "pro";

export const oldestFirst = (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

/** On the free plan only the oldest active location takes new records. */
export const isWritable = (business, locations, locationId) =>
    isPro(business) ||
    locations.filter(location => !location.archived).sort(oldestFirst)[0]?.id === locationId;
