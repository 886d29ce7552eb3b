import { need } from "../../Api/act.js";
import { getAccount } from "../../Api/contacts/contacts.js";
import { getDocument } from "../../Api/documents.js";
import { listCarts } from "../../Api/selling/carts.js";
import { getLastPrices, getProducts } from "../../Api/selling/till.js";
import { newId, reversalId } from "../../Rules/ids.js";
import { checkOpen } from "../../Rules/records/time.js";
import { insist } from "../../Rules/Refusal.js";
import { lineAsSold, offerOf, repriced } from "../../Rules/selling/cart.js";
import { paymentOf } from "../../Rules/selling/paying.js";
import { levelOf, priceOf } from "../../Rules/selling/prices.js";
import { taxingFrom, taxingOf } from "../../Rules/selling/tax.js";

/** What a cart's head keeps of its customer, to price and tax each new line without a look-up. */
const headFor = async (shop, customerId) => {
    if (!customerId) return { customerId: null, customer: null };
    const { id, levelId, taxNumber } = await getAccount(shop, customerId);
    return { customerId: id, customer: { levelId, taxNumber } };
};

const findSale = async (shop, id) => {
    const sale = await getDocument(shop, id);
    insist(sale?.kind === "sale" && !sale.partial, "notFound");
    return sale;
};

/** Records of one moment count in the order of their ids, and a fast clock may have made the sale's. */
const idAfter = (shop, sale) => {
    const id = newId(shop.now());
    return id > reversalId(sale.id) ? id : `${sale.id}z${id.slice(-4)}`;
};

/** The cart's actions that read the database first. */
export const cartLookUps = (shop, { store, setHead, put, take }, edits, locationId) => {
    const get = store.getState;
    const allLines = () => [...get().lines.values()];

    const repriceLines = async () => {
        const products = await getProducts(shop, allLines());
        const { customer, taxing } = get().head;
        const levelId = levelOf(shop.business, customer);
        const known = allLines().filter(line => products.has(line.productId));
        await Promise.all(
            known.map(line => put(repriced(line, products.get(line.productId), levelId, taxing))),
        );
    };

    return {
        /** A customer at another price level reprices the lines whose price was not typed. */
        async setCustomer(id) {
            const chosen = await headFor(shop, id);
            const { customer, taxing } = get().head;
            const { gst } = taxingOf(shop.business, chosen.customer);
            await setHead({ ...chosen, taxing: { ...taxing, gst: taxing.gst && gst } });
            if (levelOf(shop.business, customer) !== levelOf(shop.business, chosen.customer))
                await repriceLines();
        },

        /** Takes up today's prices, tax and rounding. */
        async reprice() {
            const chosen = await headFor(shop, get().head.customerId);
            await setHead({ ...chosen, taxing: taxingOf(shop.business, chosen.customer) });
            await repriceLines();
        },

        async takeLastPrices() {
            const prices = await getLastPrices(shop, get().head.customerId);
            const known = allLines().filter(line => !line.typed && prices[offerOf(line)]);
            await Promise.all(
                known.map(line =>
                    edits.change(line.key, { unitPrice: prices[offerOf(line)].unitPrice }),
                ),
            );
        },

        /** The cart in hand is parked in its place. */
        async resume(id) {
            const cart = (await listCarts(shop, locationId)).find(({ head }) => head.id === id);
            if (!cart || get().head.id === id) return;
            const parking = edits.park();
            take(cart, get().parked - 1);
            const { staffId } = shop.member;
            await Promise.all([parking, setHead({ locationId, staffId, parkedAt: null })]);
        },

        /** Starts a cart from a past sale at today's prices. Returns the names no longer sold. */
        async sellAgain(saleId) {
            const sale = await findSale(shop, saleId);
            const products = await getProducts(shop, sale.lines);
            const chosen = await headFor(shop, sale.contactId);
            const leftOut = [];
            const ringUp = ({ productId, name, qty, pack: was, unitPrice }) => {
                if (!productId) return edits.addAmount({ name, amount: unitPrice });
                const product = products.get(productId);
                const pack = was && product?.packs.find(({ id }) => id === was.id);
                if (!product || product.archived || (was && !pack)) return leftOut.push(name);
                const price = priceOf(product, pack, levelOf(shop.business, chosen.customer));
                return edits.add(product, { pack, qty, ...(price === 0 && { unitPrice }) });
            };
            await Promise.all([edits.park(), setHead(chosen), ...sale.lines.map(ringUp)]);
            return leftOut;
        },

        /** Refills a cart exactly as a sale was. Nothing is voided until that cart is confirmed. */
        async correct(saleId) {
            need(shop, "refund");
            if (get().head.correcting?.id === saleId) return;
            const sale = await findSale(shop, saleId);
            insist(!sale.reversed, "saleVoided");
            insist(sale.returns.length === 0, "saleHasReturn");
            insist(!sale.writtenOff, "billWrittenOff");
            checkOpen(shop, sale.date);
            const head = {
                id: idAfter(shop, sale),
                ...(await headFor(shop, sale.contactId)),
                ...{ taxing: taxingFrom(sale), discount: sale.saleDiscount, note: sale.note },
                ...{ payment: paymentOf(sale), correcting: sale },
            };
            await Promise.all([
                edits.park(),
                setHead(head),
                ...sale.lines.map(line => put(lineAsSold(line))),
            ]);
        },
    };
};
