import { copyFileSync, rmSync } from "node:fs";
import { signIn } from "../../src/Api/signIn/users.js";
import { openShop } from "../../src/Api/shop.js";
import { memoryStorage, nodeClient } from "../nodeDevice.js";
import { openNodeSqlite } from "../nodeSqlite.js";

export class Killed extends Error {}

/**
 * One member's device, which can be killed between any two statements, run out of disk, keep the
 * wrong time, send a request twice, go back to an old copy of its file, and be lost.
 * `tamper(sql)` rewrites statements, to plant a fault.
 */
export const startPhone = async ({
    account,
    businessId,
    serverUrl,
    path,
    chance,
    clock,
    tamper,
}) => {
    let saved = memoryStorage();
    const client = nodeClient(serverUrl, await account.client.tokens.read());
    let sqlite;

    const guarded =
        work =>
        async (...args) => {
            if (phone.stepsLeft-- === 0) await sqlite.close();
            if (phone.stepsLeft < 0) throw new Killed();
            return work(...args);
        };

    const request = async config => {
        if (phone.repeats && chance.oneIn(5)) await client.request(config).catch(() => {});
        return client.request(config);
    };

    const limitPages = pages => sqlite.all(`PRAGMA max_page_count = ${pages}`);

    const phone = {
        account,
        stepsLeft: Infinity,
        clockError: 0,
        repeats: false,
        offlineUntil: 0,
        hasCopy: false,
        couldSell: false,

        async open() {
            phone.stepsLeft = Infinity;
            // No check here depends on the file's cipher, which would only cost time.
            sqlite = await openNodeSqlite({ path, key: "" });
            // No event cuts the power, so nothing need wait for the disk.
            await sqlite.run("PRAGMA synchronous = OFF");
            phone.shop = await openShop({
                driver: {
                    ...sqlite,
                    all: guarded(sqlite.all),
                    run: guarded((sql, params) => sqlite.run(tamper?.(sql) ?? sql, params)),
                },
                storage: { ...saved, setItem: guarded(saved.setItem) },
                client: { ...client, request },
                clock: () => clock() + phone.clockError,
                userId: account.userId,
                businessId,
            });
        },

        async reviveIfKilled() {
            if (phone.stepsLeft < 0) await phone.open();
        },

        async copyFile() {
            await phone.shop.close();
            copyFileSync(path, `${path}.copy`);
            phone.hasCopy = true;
            await phone.open();
        },

        async putCopyBack() {
            if (!phone.hasCopy) return;
            await phone.shop.close();
            copyFileSync(`${path}.copy`, path);
            await phone.open();
            phone.couldSell = phone.shop.ready;
        },

        /** Its member gets an empty one. */
        async lose() {
            await phone.shop.close();
            rmSync(path);
            saved = memoryStorage();
            Object.assign(phone, { hasCopy: false, couldSell: false });
            await phone.open();
        },

        fillDisk: () => limitPages(1),
        freeDisk: () => limitPages(2 ** 30),

        /** As a person would, signs in again when the app has returned to Welcome. */
        async sync() {
            await phone.shop.sync.run();
            if (await client.tokens.read()) return;
            await signIn(client, account).catch(() => {});
            await phone.shop.sync.run();
        },
    };
    await phone.open();
    return phone;
};
