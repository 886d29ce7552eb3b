import { saveRow } from "./saving.js";

export const saveBusiness = (shop, fields) =>
    saveRow(shop, "saveBusiness", { ...fields, id: shop.businessId });

/** Adds a location or, given `id`, renames or archives it. */
export const saveLocation = (shop, location) =>
    saveRow(shop, "saveLocation", location, (_, current) =>
        // The free plan keeps the oldest location, so a slow clock must not make a new one older.
        current ? null : { extra: { at: shop.allLocations.at(-1).createdAt + 1 } },
    );
