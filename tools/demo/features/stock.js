import { getProduct, saveProduct } from "../../../src/Api/products/products.js";
import { receiveGoods } from "../../../src/Api/purchasing/deliveries.js";
import { adjustStock, submitCount, transferStock } from "../../../src/Api/stock/stock.js";
import { addDays } from "../../../src/Rules/dates.js";
import { TIDY_DAY, lookAtShelves } from "../shelves.js";

export const morning = async (demo, { day }) => {
    if (day !== TIDY_DAY) return;
    const { owner, products } = demo;
    const [main, other] = demo.branches;
    const { locationId, stock } = main;
    const [rice, oil, sugar] = products.map(product => product.id);
    const note = "Dropped while unloading";
    await adjustStock(owner, { locationId, productId: oil, qty: -2000, reason: "damage", note });
    await transferStock(owner, {
        ...{ locationId, toLocationId: other.locationId, productId: sugar, qty: 5000 },
    });
    const dearer = async id => (await getProduct(owner, id, locationId)).cost + 40;
    // Yesterday's slip turns up after the transfer, so the next sync restates that.
    await receiveGoods(owner, {
        locationId,
        date: addDays(owner.today(), -1),
        lines: [{ productId: sugar, qty: 10_000, unitCost: await dearer(sugar) }],
    });
    await saveProduct(owner, { id: oil, cost: await dearer(oil) });
    await submitCount(owner, {
        locationId,
        lines: [{ productId: rice, counted: stock.get(rice) - 1000 }],
    });
    await lookAtShelves(demo);
};
