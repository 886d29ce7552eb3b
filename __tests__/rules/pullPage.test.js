import fc from "fast-check";
import { readPage, writePage } from "../../src/Protocol/pullPage.js";

const text = fc.oneof(fc.string({ unit: "binary" }), fc.constant('\n],"documents":[\n]}'));
const records = fc.array(fc.record({ note: text }), { maxLength: 4 });
const textsOf = list => list.map(record => JSON.stringify(record));

test("a page is plain JSON, gives its records back as they went in, and is refused if cut", () => {
    fc.assert(
        fc.property(records, records, fc.nat(), (rows, documents, cut) => {
            const page = { cursor: "c", rows: textsOf(rows), documents: textsOf(documents) };
            const written = writePage(page);
            expect(JSON.parse(written)).toEqual({ cursor: "c", rows, documents });
            expect(readPage(written)).toEqual(page);
            expect(readPage(written.slice(0, cut % written.length))).toBeNull();
        }),
        { seed: 7, numRuns: 300 },
    );
});
