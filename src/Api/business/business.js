import { worldOf } from "../../Database/world.js";
import { isWritable } from "../../Rules/business/plans.js";
import { need } from "../act.js";
import { saveRow } from "../saving.js";

export const saveBusiness = (shop, fields) =>
    saveRow(shop, "saveBusiness", { ...fields, id: shop.businessId });

export const isCurrencyFixed = shop => worldOf(shop.db, shop).hasAmounts();

/** Adds a location or, given `id`, renames or archives it. */
export const saveLocation = (shop, location) =>
    saveRow(shop, "saveLocation", location, (_, current) =>
        // The free plan keeps the oldest location, so a slow clock must not make a new one older.
        current ? null : { extra: { at: shop.allLocations.at(-1).createdAt + 1 } },
    );

/** Oldest first and archived last, each saying whether it is `readOnly` on the `plan`. */
export const listLocations = ({ allLocations, business }, plan = business.plan) =>
    allLocations
        .map(one => ({
            ...one,
            readOnly: !one.archived && !isWritable({ plan }, allLocations, one.id),
        }))
        .sort((a, b) => Boolean(a.archived) - Boolean(b.archived));

/** What the free plan's limits are measured against. */
export const getPlanUsage = async shop => ({
    products: await worldOf(shop.db, shop).activeCount("product"),
    locations: listLocations(shop, "free").filter(location => !location.archived),
});

/** Has `download({ url, headers })` fetch all the data, and once more if its token had expired. */
export const downloadExport = async (shop, download) => {
    need(shop, "manageBusiness");
    const { client, businessId } = shop;
    return client.authorized(businessId, headers =>
        download({ url: `${client.serverUrl}/export`, headers }),
    );
};

/** Signs every member out, this one included. The caller then wipes this device. */
export const requestDeletion = async shop => {
    need(shop, "manageBusiness");
    return shop.request({ method: "post", url: "/deletion-request", data: {} });
};
