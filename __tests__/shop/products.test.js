import { saveBusiness } from "../../src/Api/business/business.js";
import { previewImport, runImport } from "../../src/Api/importing/importing.js";
import { productCsv } from "../../src/Api/products/productCsv.js";
import * as products from "../../src/Api/products/products.js";
import { declareSame, findTwin } from "../../src/Api/products/twins.js";
import { receiveGoods } from "../../src/Api/purchasing/deliveries.js";
import { putPulledRows } from "../../src/Database/rows.js";
import { fileOf, importText } from "../support/importing.js";
import { addProduct, here, sellUnits, withServer } from "../support/shop.js";

const { findByScan, findBySku, listCategories, saveCategory, saveProduct } = products;
const context = withServer();
const CODE = "5901234123457";
const CARTON = { id: "c", name: "Carton", size: 24_000, price: 2000, barcode: "15012345678907" };

const stockOf = (shop, { id }) => products.getProduct(shop, id, here(shop));
const refusal = promise =>
    promise.then(
        () => null,
        ({ code, field }) => `${code} ${field}`,
    );
const listOf = (prefix, count) =>
    Array.from({ length: count }, (_, n) => `${prefix} ${n}`).join("\n");

test("a code names one product or pack, whether it is a SKU or a barcode", async () => {
    const { owner: shop } = await context.open();
    const rice = await addProduct(shop, { sku: "AB-1234", barcode: CODE, packs: [CARTON] });
    await products.addBarcode(shop, rice.id, "(01)00012345678905(10)LOT7");
    expect(await findByScan(shop, "012345678905")).toMatchObject({ id: rice.id, pack: null });
    expect(await findByScan(shop, CARTON.barcode)).toMatchObject({ id: rice.id, pack: CARTON });
    expect(await findByScan(shop, "AB-12")).toBeNull();

    expect(await refusal(addProduct(shop, { barcode: "ab-1234" }))).toBe("barcodeTaken barcode");
    expect(await refusal(addProduct(shop, { sku: `0${CODE}` }))).toBe("skuTaken sku");
    expect(await refusal(addProduct(shop, { barcodes: [CARTON.barcode] }))).toBe(
        "barcodeTaken barcodes.0",
    );
    const packs = [{ ...CARTON, barcode: CODE }];
    expect(await refusal(saveProduct(shop, { id: rice.id, packs }))).toBe(
        "codeTwice packs.0.barcode",
    );

    // Such a clash was allowed once. Both products stay editable, and the barcode wins a scan.
    const row = { ...rice, id: "old", name: "Old", sku: CODE, barcode: null, packs: [] };
    await shop.books.change(change => putPulledRows(change, [{ kind: "product", row }]));
    expect(await saveProduct(shop, { id: "old", price: 7 })).toMatchObject({ price: 7 });
    expect((await findByScan(shop, CODE)).id).toBe(rice.id);
    expect((await findBySku(shop, CODE)).id).toBe("old");
});

test("a cost that was typed before revalues the stock when it is typed again", async () => {
    const { owner: shop } = await context.open();
    const rice = await addProduct(shop, {
        cost: 50,
        stock: { locationId: here(shop), qty: 10_000 },
    });
    const lines = [{ productId: rice.id, qty: 10_000, unitCost: 90 }];
    await receiveGoods(shop, { locationId: here(shop), lines });
    expect(await stockOf(shop, rice)).toMatchObject({ cost: 70, value: 1400 });
    await saveProduct(shop, { id: rice.id, cost: 50 });
    await shop.sync.run();
    expect(await stockOf(shop, rice)).toMatchObject({ cost: 50, value: 1000 });
});

test("two categories in use cannot share a name", async () => {
    const { owner: shop } = await context.open();
    const { id } = await saveCategory(shop, { name: "Café" });
    expect(await refusal(saveCategory(shop, { name: " cafe" }))).toBe("categoryNameTaken name");
    await saveCategory(shop, { id, archived: true });
    await saveCategory(shop, { name: "Cafe" });
    expect(await refusal(saveCategory(shop, { id, archived: false }))).toBe(
        "categoryNameTaken name",
    );
});

test.each([
    ["its stock and value", 3, { qty: 12_000, value: 660 }],
    ["what it sold beyond its stock", 8, { qty: 7000, value: 350 }],
])("a refused product gives its twin %s", async (_, sold, expected) => {
    const team = await context.open();
    const [first, second] = [team.owner, await team.addMember("manager")];
    const stock = qty => ({ locationId: here(first), qty });
    const twin = await addProduct(first, { sku: "R", cost: 50, stock: stock(10_000) });
    const late = await addProduct(second, {
        sku: "r",
        barcode: CODE,
        cost: 80,
        stock: stock(5000),
    });
    await sellUnits(second, late, sold);
    await team.syncAll();
    expect([await findTwin(second, twin.id), (await findTwin(second, late.id)).id]).toEqual([
        null,
        twin.id,
    ]);

    await declareSame(second, late.id);
    await team.syncAll();
    expect(second.sync.status).toMatchObject({ pending: 0, refused: 0 });
    for (const shop of [first, second]) {
        expect(await stockOf(shop, twin)).toMatchObject({ ...expected, barcode: CODE });
        expect(await stockOf(shop, late)).toMatchObject({ qty: 0, value: 0, archived: true });
    }
});

test("the product list's CSV imports back unchanged, into a new shop whole, and changes prices", async () => {
    const shops = [(await context.open()).owner, (await context.open()).owner];
    for (const one of shops) await saveBusiness(one, { priceLevels: [{ id: "w", name: "Trade" }] });
    const [shop, other] = shops;
    const fields = {
        ...{ name: "=Rice, long", sku: "007", barcode: "012345678905", barcodes: [CODE, "X-1"] },
        ...{ unit: "pcs", prices: { w: 90 }, packs: [{ ...CARTON, prices: { w: 1800 } }] },
        ...{ taxRate: 250, taxCode: "0401", reorderLevel: 1500 },
    };
    const categoryId = (await saveCategory(shop, { name: "Grains" })).id;
    const rice = await addProduct(shop, {
        ...fields,
        categoryId,
        stock: { locationId: here(shop), qty: 1250 },
    });
    await addProduct(shop, {
        name: "Milling",
        price: 0,
        tracksStock: false,
        taxable: false,
        archived: true,
    });

    const text = await productCsv(shop, here(shop));
    const { rows } = await previewImport(shop, { file: await fileOf(shop, "product", text) });
    expect(rows).toMatchObject([
        { status: "existing", notes: [] },
        { status: "existing", notes: [] },
    ]);
    await importText(other, "product", text);
    expect(await productCsv(other, here(other))).toBe(text);

    const outcome = await importText(shop, "product", text.replace(",1,0.9,", ",1.2,0.95,"));
    expect(outcome).toMatchObject({ added: 0, changed: 1 });
    expect(await stockOf(shop, rice)).toMatchObject({
        ...fields,
        price: 120,
        prices: { w: 95 },
        qty: 1250,
    });
});

test("a list imported on two devices gives each product, category and batch once", async () => {
    const team = await context.open();
    const shops = [team.owner, await team.addMember("manager")];
    const list =
        "Item,Group,Cost,Qty,Expiry\nAspirin,Pain,0.5,10,03/2090\nAspirin,Pain,0.5,4,2089-01-15";
    await saveCategory(team.owner, { name: "pain" });
    for (const shop of shops) await importText(shop, "product", list);
    await team.syncAll();
    for (const shop of shops) {
        const { items } = await products.searchProducts(shop);
        const categories = await listCategories(shop);
        expect([items.length, categories.length]).toEqual([1, 1]);
        expect(await stockOf(shop, items[0])).toMatchObject({
            ...{ categoryId: categories[0].id, tracksExpiry: true, qty: 14_000, value: 700 },
            batches: [
                { expiry: "2089-01-15", qty: 4000 },
                { expiry: "2090-03-31", qty: 10_000 },
            ],
        });
    }
});

test("a row that meets a taken code or a full plan on the server holds back no other", async () => {
    const team = await context.open({ business: { plan: "free" } });
    const other = await team.addMember("manager");
    await addProduct(team.owner, { sku: "R", barcode: CODE });
    const list = `Name,SKU,Barcode\nRye,R,${CODE}\n${listOf("Item", 110)}`;
    expect(await importText(other, "product", list)).toMatchObject({ added: 100 });
    await team.syncAll();
    expect(other.sync.status).toMatchObject({ pending: 0, refused: 0 });
    const sql = "SELECT count(*) AS count, sum(archived) AS archived FROM products";
    expect(await other.db.get(sql)).toEqual({ count: 101, archived: 1 });
    expect([(await findByScan(other, CODE)).name, (await findBySku(other, "R")).name]).toEqual([
        "Rice",
        "Rice",
    ]);
});

test("a sale goes through between the chunks of an import", async () => {
    const { owner: shop } = await context.open();
    const rice = await addProduct(shop);
    const events = [];
    const onProgress = ({ done }) => {
        if (events.push(done) === 1) sellUnits(shop, rice, 1).then(() => events.push("sold"));
    };
    await runImport(shop, {
        file: await fileOf(shop, "product", `Name\n${listOf("Item", 201)}`),
        onProgress,
    });
    expect(events).toEqual([200, "sold", 201]);
});
