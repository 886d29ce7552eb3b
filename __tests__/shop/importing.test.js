import { saveContact, searchContacts } from "../../src/Api/contacts/contacts.js";
import { previewImport, runImport } from "../../src/Api/importing/importing.js";
import { saveProduct, searchProducts } from "../../src/Api/products/products.js";
import { LIMITS } from "../../src/Rules/limits.js";
import { fileOf, importText } from "../support/importing.js";
import { withServer } from "../support/shop.js";

const context = withServer();
const COUNT = LIMITS.importChunk + 20;
const BOOK = `Name,Balance\n${Array.from({ length: COUNT }, (_, at) => `Shop ${at},2.50`).join("\n")}`;

const expectBook = async (shop, count, owed) => {
    await shop.sync.run();
    expect(shop.sync.status).toMatchObject({ pending: 0, refused: 0 });
    const sql = "SELECT count(*) AS count, total(balance) AS owed FROM contacts";
    expect(await shop.db.get(sql)).toEqual({ count, owed });
};

test("an interrupted import carries on, and a double tap adds each contact once", async () => {
    const { owner: shop } = await context.open();
    const file = await fileOf(shop, "customer", BOOK);
    const stop = new AbortController();
    const first = await runImport(shop, {
        file,
        signal: stop.signal,
        onProgress: () => stop.abort(),
    });
    expect(first).toEqual({ added: LIMITS.importChunk, changed: 0, stopped: true });

    const { counts } = await previewImport(shop, { file });
    expect(counts).toMatchObject({ new: 20, existing: LIMITS.importChunk, faulty: 0 });
    const results = await Promise.all([runImport(shop, { file }), runImport(shop, { file })]);
    expect(results.map(({ added }) => added)).toEqual([20, 0]);
    await expectBook(shop, COUNT, COUNT * 250);
});

test("nothing is added while a question is open", async () => {
    const { owner: shop } = await context.open();
    await expect(
        importText(shop, "customer", "Name,Balance\nAda,1.250\nBen,7"),
    ).rejects.toMatchObject({
        code: "importAskDecimalMark",
    });
    await expectBook(shop, 0, 0);
});

test("a renamed contact is added again only on request, and the count is true", async () => {
    const { owner: shop } = await context.open();
    const book = "Name,Balance\nAda,5";
    await importText(shop, "customer", book);
    const [{ id }] = (await searchContacts(shop, { kind: "customer" })).items;
    await saveContact(shop, { id, name: "Obi Stores" });
    expect(await importText(shop, "customer", book)).toMatchObject({ added: 0 });
    expect(await importText(shop, "customer", book, { picks: { 2: "add" } })).toMatchObject({
        added: 1,
    });
    await expectBook(shop, 2, 1000);
});

test("two devices that give a contact the file's balance give it once, and an update replaces it", async () => {
    const team = await context.open();
    const shops = [team.owner, await team.addMember("manager")];
    await saveContact(team.owner, { kind: "customer", name: "Ada" });
    await team.syncAll();
    for (const shop of shops) await importText(shop, "customer", "Name,Balance\nAda,5\nBen,1");
    await team.syncAll();
    await expectBook(shops[1], 2, 600);
    await importText(shops[1], "customer", "Name,Balance\nAda,2", { picks: { 2: "update" } });
    await team.syncAll();
    await expectBook(team.owner, 2, 300);
});

test("a row finds a contact by its phone alone, and a product that has been renamed since", async () => {
    const { owner: shop } = await context.open();
    const notesOf = async (kind, text) => {
        const { rows } = await previewImport(shop, { file: await fileOf(shop, kind, text) });
        return rows[0].notes;
    };
    await saveContact(shop, { kind: "customer", name: "Ada", phone2: "415 555 2671" });
    expect(await notesOf("customer", "Name,Phone\nObi Stores,(415) 555-2671")).toMatchObject([
        { code: "importSamePhone", params: { name: "Ada" } },
    ]);

    await importText(shop, "product", "Name,Price\nRice,5");
    const [{ id }] = (await searchProducts(shop, {})).items;
    await saveProduct(shop, { id, name: "Basmati" });
    expect(await notesOf("product", "Name,Price\nRice,5")).toMatchObject([
        { code: "importRenamed", params: { name: "Basmati" } },
    ]);
});
