import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readdirSync, readFileSync, readlinkSync } from "node:fs";
import { get } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { strFromU8, unzipSync } from "fflate";
import { changeBooks } from "../../server/books/openBooks.js";
import { LIMITS } from "../../src/Rules/limits.js";
import { createTestStorage } from "../support/database.js";
import { saleItem } from "../support/payloads.js";
import { cleanUpAfterEach, openBusiness, putPhoto, succeed } from "../support/people.js";
import { startTestServer } from "../support/server.js";
import { startServerProcess } from "../support/serverProcess.js";

const keep = cleanUpAfterEach();

const openShop = async () => {
    const storage = await keep(createTestStorage());
    const server = await keep(startTestServer(storage.settings));
    const as = await openBusiness(server, "owner@example.com");
    const { vault } = server;
    const sell = async (count, name = "Rice", lines = 1) => {
        const items = Array.from({ length: count }, () => {
            const total = lines * 100;
            const item = saleItem("p", {
                locationId: as.locationIds[0],
                total,
                tenders: { cash: total },
            });
            item.payload.lines = Array(lines).fill({ ...item.payload.lines[0], name });
            return item;
        });
        const { results } = await succeed(server, "POST", "/sync/push", { as, body: { items } });
        expect(results[0].status).toBe("accepted");
    };
    const addCustomers = (ids, name) =>
        vault.transaction(trx =>
            changeBooks(vault, trx, as.businessId, async ({ records }) => {
                for (const id of ids) records.putRow("contact", { id, kind: "customer", name });
            }),
        );
    const headers = { authorization: `Bearer ${as.accessToken}` };
    const download = async ({ url } = server) => {
        const response = await fetch(`${url}/export`, { method: "POST", headers });
        const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
        return name => strFromU8(files[`${name}.csv`]).split("\r\n").slice(1, -1);
    };
    return { storage, server, as, headers, sell, addCustomers, download };
};

test("a shop whose names alone would overfill the heap is exported whole", async () => {
    const { storage, server, sell, addCustomers, download } = await openShop();
    const name = "ம".repeat(LIMITS.name);
    for (let batch = 0; batch < 100; batch++) {
        await addCustomers(
            Array.from({ length: 1000 }, (_, n) => `customer-${batch}-${n}`),
            name,
        );
    }
    for (let batch = 0; batch < 10; batch++) await sell(500, name, 20);
    await server.close();

    const env = { ...storage.env, NODE_OPTIONS: "--max-old-space-size=52 --max-semi-space-size=2" };
    const linesOf = await download(await keep(startServerProcess(env)));
    const counts = ["customers", "sales", "sale-lines"].map(file => linesOf(file).length);
    expect(counts).toEqual([100_000, 5000, 100_000]);
});

test("the shop keeps trading during an export, which shows the moment that it began", async () => {
    const { server, sell, addCustomers, download } = await openShop();
    await sell(1);
    await addCustomers(["a"], "Before");
    const { longSnapshot } = server.vault;
    server.vault.longSnapshot = work =>
        longSnapshot(async trx => {
            await trx.selectFrom("businesses").select("id").execute();
            await sell(1);
            await addCustomers(["a", "b"], "After");
            return work(trx);
        });
    const linesOf = await download();
    expect(linesOf("sales")).toHaveLength(1);
    expect(linesOf("stock")).toEqual([expect.stringMatching(/,-1,0,0$/)]);
    expect(linesOf("customers")).toEqual([expect.stringContaining("Before")]);
});

// The files have no name while they are open, and only Linux shows them then.
(process.platform === "linux" ? describe : describe.skip)("temporary files", () => {
    const temporaryFiles = () =>
        readdirSync("/proc/self/fd", { withFileTypes: true })
            .map(({ name }) => `/proc/self/fd/${name}`)
            .filter(link => {
                try {
                    return /shop-pos-export-.* \(deleted\)$/.test(readlinkSync(link));
                } catch {
                    return false;
                }
            });
    const allGone = async () => {
        while (temporaryFiles().length > 0) await sleep(20);
    };

    test("hold no plain text, and go when the client does", async () => {
        const { server, as, headers, sell } = await openShop();
        await sell(500, "Secret sauce", 40);
        // More than the connection's buffers hold, so that the export waits for its reader.
        for (let n = 0; n < 15; n++) await putPhoto(server, as, `p${n}`, randomBytes(2_000_000));

        const [response] = await once(get(`${server.url}/export`, { headers }), "response");
        const written = () => Buffer.concat(temporaryFiles().map(file => readFileSync(file)));
        while (written().length < 1_000_000) await sleep(20);
        expect(written().includes("Secret sauce")).toBe(false);
        response.destroy();
        await allGone();
    });

    test("go when the export fails, and its download breaks off", async () => {
        const { server, sell, download } = await openShop();
        await sell(300);
        await server.vault.db
            .updateTable("documents")
            .set({ sealed: randomBytes(64) })
            .where("version", "=", 250)
            .execute();
        await expect(download()).rejects.toThrow(/terminated|fetch failed/);
        await allGone();
    });
});
