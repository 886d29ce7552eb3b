import { addDays } from "../../src/Rules/dates.js";
import { offeredMethods } from "../../src/Rules/money/methods.js";
import AREAS from "./trade/index.js";

/** What people do, as `[weight, action]`. Each picks among what its own device knows. */
export const tradeOn = (shop, chance) => {
    const { pick } = chance;
    const any = async (table, where = "1") =>
        pick(await shop.db.all(`SELECT id FROM ${table} WHERE ${where} ORDER BY key`))?.id;
    const product = () => any("products");
    const contact = (kind = pick(["customer", "customer", "supplier"])) =>
        any("contacts", `kind = '${kind}'`);
    const recent = async kinds =>
        pick(
            await shop.db.all(
                `SELECT id FROM documents WHERE kind IN (${kinds}) ORDER BY key DESC LIMIT 4`,
            ),
        )?.id;
    const qty = () => pick([1000, 1000, 2000, 5000, 375]);
    const goods = async () => ({ productId: await product(), qty: qty() });
    const expiry = () => addDays(shop.today(), pick([-5, 10, 90]));
    const method = () => pick(offeredMethods(shop.business));
    const locationId = pick(shop.locations)?.id;

    const choices = {
        ...chance,
        any,
        product,
        contact,
        recent,
        qty,
        goods,
        expiry,
        method,
        locationId,
    };
    return AREAS.flatMap(area => area.trade(shop, choices));
};
