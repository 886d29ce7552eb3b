import { strToU8 } from "fflate";
import { contactKeys } from "../../src/Api/contacts/contacts.js";
import { previewImport, readContactFile, runImport } from "../../src/Api/importing/importing.js";
import { LIMITS } from "../../src/Rules/limits.js";
import { withServer } from "../support/shop.js";

const context = withServer();
const COUNT = LIMITS.importChunk + 20;
const ROWS = Array.from({ length: COUNT }, (_, at) => `Shop ${at},2.50`);

const previewOf = async (shop, rows) => {
    const bytes = strToU8(`Name,Balance\n${rows.join("\n")}`);
    const file = await readContactFile({ name: "book.csv", bytes });
    return previewImport(shop, { file, kind: "customer" });
};

const expectWholeBookOnce = async shop => {
    await shop.sync.run();
    expect(shop.sync.status).toMatchObject({ pending: 0, refused: 0 });
    const totals = await shop.db.get(
        "SELECT count(*) AS count, sum(balance) AS owed FROM contacts",
    );
    expect(totals).toEqual({ count: COUNT, owed: COUNT * 250 });
};

test("an interrupted import carries on from a new preview", async () => {
    const { owner: shop } = await context.open();
    const stop = new AbortController();
    const first = await runImport(shop, {
        preview: await previewOf(shop, ROWS),
        signal: stop.signal,
        onProgress: () => stop.abort(),
    });
    expect(first).toEqual({ added: LIMITS.importChunk, skipped: 0, stopped: true });

    const preview = await previewOf(shop, ROWS);
    expect(preview.counts).toEqual({ new: 20, existing: LIMITS.importChunk, faulty: 0 });
    await runImport(shop, { preview });
    await expectWholeBookOnce(shop);
});

test("one preview run twice at once adds each contact once", async () => {
    const { owner: shop } = await context.open();
    const preview = await previewOf(shop, ROWS);
    const results = await Promise.all([runImport(shop, { preview }), runImport(shop, { preview })]);
    expect(results.map(({ added }) => added)).toEqual([COUNT, 0]);
    await expectWholeBookOnce(shop);
});

test("nothing is added while a question is open", async () => {
    const { owner: shop } = await context.open();
    const preview = await previewOf(shop, ["Ada,1.250", "Ben,7"]);
    await expect(runImport(shop, { preview })).rejects.toMatchObject({
        code: "importAskDecimalMark",
    });
    expect(await contactKeys(shop, "customer")).toEqual([]);
});
