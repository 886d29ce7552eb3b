import { reversalId } from "../../src/Rules/ids.js";
import { LIMITS } from "../../src/Rules/limits.js";
import { createTestStorage } from "../support/database.js";
import { saleItem } from "../support/payloads.js";
import { openBusiness } from "../support/people.js";
import { startServerProcess } from "../support/serverProcess.js";

test("in a 256 MB heap, the largest sales can be pushed, all voided at once, and pulled", async () => {
    const storage = await createTestStorage();
    const server = await startServerProcess({
        ...storage.env,
        NODE_OPTIONS: "--max-old-space-size=256",
    });
    try {
        const as = await openBusiness(server, "owner@example.com");
        // As a device sends it. A plain body that is too large is cut off while it is being written.
        const push = async items =>
            (await server.call("POST", "/sync/push", { as, body: { items }, isGzipped: true }))
                .body;
        const largest = () => {
            const total = LIMITS.lines * 100;
            const item = saleItem("p", {
                locationId: as.locationIds[0],
                total,
                tenders: { cash: total },
            });
            const line = { ...item.payload.lines[0], name: "x".repeat(LIMITS.name) };
            item.payload.lines = Array(LIMITS.lines).fill(line);
            return item;
        };
        expect(await push(Array.from({ length: 30 }, largest))).toMatchObject({
            code: "requestTooLarge",
        });

        const sales = Array.from({ length: 150 }, largest);
        for (let n = 0; n < sales.length; n += 15) await push(sales.slice(n, n + 15));

        let voids = sales.map(({ id, payload: { at, date, deviceId } }) => ({
            id: reversalId(id),
            op: "reverse",
            payload: { at, date, deviceId, targetId: id, reason: "Typo" },
        }));
        let rounds = 0;
        for (; voids.length > 0 && rounds < 10; rounds++) {
            const { results } = await push(voids);
            voids = voids.filter((_, n) => results[n].status !== "accepted");
        }
        expect([voids.length, rounds > 1]).toEqual([0, true]);

        const kinds = [];
        for (let page = { more: true }; page.more;) {
            const since = page.cursor ? `?since=${page.cursor}` : "";
            page = (await server.call("GET", `/sync/pull${since}`, { as })).body;
            kinds.push(...page.documents.map(doc => doc.kind));
        }
        expect(kinds.filter(kind => kind === "void")).toHaveLength(sales.length);
    } finally {
        await server.close();
        await storage.remove();
    }
});
