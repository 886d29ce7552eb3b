import { IN_LIST, list } from "../../Database/connection.js";
import { allRows, bodyOf } from "../../Database/rows.js";
import { movedProducts } from "../../Database/stock/levels.js";
import { worldOf } from "../../Database/world.js";
import { likeAnyOf } from "../../Files/importing/products/catalogue.js";
import { roomForProducts } from "../../Rules/products/productImport.js";
import { act } from "../act.js";
import { withCosts } from "../products/products.js";
import { freeSkus } from "../products/skus.js";
import { inSteps, wantedRows } from "./steps.js";

const HELD = `SELECT productId FROM levels WHERE productId ${IN_LIST} AND qty <> 0`;

/** The products that a file's rows may be, or share a code with. */
const readExisting = async (shop, { locationId }, entries) => {
    const { db } = shop;
    const isAlike = await inSteps(shop, likeAnyOf(entries));
    const { rows: products, others } = await wantedRows(shop, {
        table: "products",
        columns: "json(codes)",
        isWanted: (_id, name, keys) => isAlike(name, keys),
        async read(page) {
            const ids = page.map(({ id }) => id);
            const moved = await movedProducts(db, ids);
            const held = new Set((await db.all(HELD, [list(ids)])).map(level => level.productId));
            const costed = await withCosts(shop, page.map(bodyOf), locationId);
            return costed.map(row => ({
                ...row,
                hasMoved: moved.has(row.id),
                isHeld: held.has(row.id),
            }));
        },
    });
    const room = await roomForProducts(worldOf(db, shop));
    return { existing: { products, categories: await allRows(db, "category"), room }, others };
};

const write = (shop, preview, lines, after) =>
    act(shop, "importProducts", async tools => {
        const lacksSku = ({ isNew, patch }) => isNew && !patch.sku;
        const skus = await freeSkus(tools, lines.filter(lacksSku).length, preview.skus);
        const categoryIds = new Set(lines.map(({ patch }) => patch.categoryId).filter(Boolean));
        return {
            ...tools.stamp(after),
            categories: [...categoryIds].map(id => ({ id, name: preview.categories.get(id) })),
            products: lines.map(line => {
                const { cost, ...patch } = line.patch;
                if (lacksSku(line)) patch.sku = skus.shift();
                return { ...line, patch, cost };
            }),
        };
    });

// A product takes more to write than a contact, and stopping waits for the chunk under way.
export default { needs: "manageProducts", chunk: 200, readExisting, write };
