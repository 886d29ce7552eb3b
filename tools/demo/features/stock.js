import { adjustStock, submitCount, transferStock } from "../../../src/Api/stock/stock.js";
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
    await submitCount(owner, {
        locationId,
        lines: [{ productId: rice, counted: stock.get(rice) - 1000 }],
    });
    await lookAtShelves(demo);
};
