import { HELD } from "../../../src/Rules/sync/held.js";
import { OWNER, saleItem } from "../items.js";

export default async ({ shop, product, here: { locationId } }) => {
    const foreign = saleItem(product.id, { locationId, currency: "JPY" });
    await shop.request({ method: "post", url: "/sync/push", data: { items: [foreign] } });
    return { decide: [OWNER, { heldId: foreign.id + HELD, accepted: true }] };
};
