import { openScratchTexts, using } from "../../server/export/scratch.js";
import { openSorter } from "../../server/export/sorter.js";
import { seededChance } from "../../tools/chance.js";

const { between, oneIn } = seededChance("sorter");

test.each([
    ["in no order", () => between(0, 5000)],
    ["in order, but for a few that come late", n => (oneIn(500) ? between(0, n) : n)],
])("the export sorts more movements than it holds in memory, when they are %s", (_, timeOf) =>
    using(openScratchTexts(), async texts => {
        const compare = (a, b) => a.at - b.at || a.n - b.n;
        const records = Array.from({ length: 12_345 }, (_one, n) => ({ at: timeOf(n), n }));
        const sorter = openSorter(texts, compare, record => record);
        records.forEach(sorter.add);
        expect([...sorter.pages()].flat()).toEqual(records.sort(compare));
    }),
);
