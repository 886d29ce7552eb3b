import { newId } from "../../src/Rules/ids.js";
import { OPERATIONS } from "../../src/Rules/records/registry.js";
import AREAS from "./cases/index.js";
import { stampNow } from "./items.js";
import { addCustomer, addProduct, sellUnits } from "./shop.js";

export { saleItem } from "./items.js";

export const pushItems = async (shop, items) =>
    (await shop.request({ method: "post", url: "/sync/push", data: { items } })).results;

/** Makes fresh records at a location. Returns each case's valid outbox `item`, and its `roles`. */
export const casesAt = async (team, name) => {
    const shop = team.owner;
    const locationId = team.locationId(name);
    const cases = {};
    for (const area of AREAS) {
        const product = await addProduct(shop);
        const customer = await addCustomer(shop);
        const own = await area.default({
            ...{ shop, product, customer, here: { locationId, number: "T-1" }, stamp: stampNow() },
            supplier: await addCustomer(shop, { kind: "supplier" }),
            otherLocationId: team.locationId(name === "Main" ? "Branch" : "Main"),
            onCredit: () => sellUnits(shop, product, 2, { customer, locationId }),
        });
        for (const [title, [roles, fields]] of Object.entries(own)) {
            const [op] = title.split(" ");
            const payload = { ...stampNow(), ...fields };
            const id = OPERATIONS[op].idOf?.(payload) ?? newId(payload.at);
            cases[title] = { roles, item: { id, op, payload } };
        }
    }
    await team.syncAll([shop]);
    return cases;
};

export const itemsOf = cases =>
    Object.fromEntries(Object.entries(cases).map(([title, { item }]) => [title, item]));

export const itemsAt = async (team, name) => itemsOf(await casesAt(team, name));
