import { saveContact } from "../../../src/Api/contacts/contacts.js";
import { searchProducts } from "../../../src/Api/products/products.js";
import { receiveGoods } from "../../../src/Api/purchasing/deliveries.js";
import { addDays } from "../../../src/Rules/dates.js";
import { openCart } from "../../../src/stores/cart.js";

export const setUp = async demo => {
    demo.trader = await saveContact(demo.owner, {
        ...{ kind: "customer", name: "Lakeside Canteen", address: "4 Lake Road" },
        ...{ taxNumber: "12-3456789", levelId: demo.owner.business.priceLevels[0].id },
    });
};

const totalOf = cart => cart.store.getState().figures.total;

/** A carton at the wholesale price, with a service, a discount on the whole bill and a note. */
const ringUpForTrader = async ({ owner, trader }, cart) => {
    const find = async query => (await searchProducts(owner, { query })).items[0];
    const cola = await find("Cola 330");
    await cart.setCustomer(trader.id);
    await cart.add(cola, { pack: cola.packs[0] });
    await cart.add(await find("Home delivery"));
    await cart.setExtras({ percent: 2000, note: "Deliver to the side door" });
    return cola;
};

/** In the last weeks a trader buys by the carton, and in the last days the till's rarer jobs come up. */
export const evening = async (demo, { daysAgo }) => {
    if (![15, 8, 1].includes(daysAgo)) return;
    const { owner, branches } = demo;
    const { locationId } = branches[0];
    const cart = await openCart(owner, locationId);
    const cola = await ringUpForTrader(demo, cart);
    await receiveGoods(owner, {
        locationId,
        lines: [{ productId: cola.id, qty: cola.packs[0].size }],
    });
    if (daysAgo > 1) {
        await cart.checkOut({ tenders: {} });
        return;
    }
    await cart.checkOut({
        tenders: { cash: totalOf(cart) },
        toDebt: { method: "cash", amount: 1000 },
    });

    await cart.addAmount({ name: "Cut flowers", amount: 800 });
    await cart.setExtras({ date: addDays(owner.today(), -1) });
    const slip = await cart.checkOut({ tenders: { cash: totalOf(cart) } });
    await cart.correct(slip.id);
    await cart.checkOut({
        tenders: { transfer: slip.total },
        references: { transfer: "TR-20417" },
    });
};
