import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { CODE_READER } from "../../web/compressed.js";
import { ownReader } from "../support/barcodeVideo.js";
import {
    atHome,
    button,
    goOffline,
    goOnline,
    look,
    see,
    setUpApp,
    synced,
    tap,
} from "../support/browser.js";
import { addProduct } from "../support/shop.js";
import { launchWithProfile } from "./adapterPage/launchWithProfile.js";

// The browser as a shop's device: installing, updating, and storage that fails.

const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-web-"));
const webDir = path.join(folder, "web");
cpSync(process.env.WEB_DIR ?? "dist/web", webDir, { recursive: true });
afterAll(() => rmSync(folder, { recursive: true }));

let isInMaintenance = false;
const prepare = server =>
    server.addHook("onRequest", async ({ url, headers }, reply) => {
        if (isInMaintenance && url === "/" && headers["sec-fetch-mode"] !== "navigate") {
            return reply.type("text/html").send("Back soon");
        }
    });
const app = setUpApp({ server: { webDir, prepare } });

const openTill = async () => {
    const { owner } = await app.seed();
    await addProduct(owner);
    const page = await app.signIn(owner);
    await goOffline(page);
    await tap(page, "Sell");
    await button(page, /^Rice/).click();
    await tap(page, /^Charge/);
    const sales = async () => {
        await owner.sync.run();
        return (await getProfitAndLoss(owner, {})).sales;
    };
    return { page, sales };
};

test("Chromium would install it to a home screen", async () => {
    const browser = await launchWithProfile(path.join(folder, "profile"));
    try {
        const page = await browser.newPage();
        await page.goto(app.server.url);
        await button(page, "Sign in").waitFor();
        await page.locator("link[rel=manifest]").waitFor({ state: "attached" });
        const devTools = await browser.newCDPSession(page);
        expect(await devTools.send("Page.getInstallabilityErrors")).toEqual({
            installabilityErrors: [],
        });
        await page.goto(`${app.server.url}/health`);
        expect(
            (await devTools.send("Page.getInstallabilityErrors")).installabilityErrors,
        ).not.toEqual([]);
    } finally {
        await browser.close();
    }
});

test("a maintenance page never becomes the app, and an old browser is told so", async () => {
    isInMaintenance = true;
    const page = await app.open();
    const state = await page.evaluate(async () => {
        const { installing } = await navigator.serviceWorker.register("/serviceWorker.js");
        await new Promise(resolve => installing.addEventListener("statechange", resolve));
        return installing.state;
    });
    isInMaintenance = false;
    expect(state).toBe("redundant");
    await page.reload();
    await button(page, "Sign in").waitFor();

    await page.addInitScript(() => delete Navigator.prototype.locks);
    await page.reload();
    await see(page, /^This browser is too old/);
});

test("the barcode reader is kept for offline use, unless the browser has its own", async () => {
    const worker = path.join(webDir, "serviceWorker.js");
    const built = readFileSync(worker, "utf8");
    const reader = `/assets/${readdirSync(path.join(webDir, "assets")).find(name => CODE_READER.test(name))}`;
    const isKept = page =>
        page.evaluate(async name => {
            await navigator.serviceWorker.ready;
            return Boolean(await caches.match(name, { ignoreVary: true }));
        }, reader);
    expect(await isKept(await app.open())).toBe(true);

    writeFileSync(worker, `${ownReader}\n${built}`);
    const page = await app.open();
    const wasKept = await isKept(page).finally(() => writeFileSync(worker, built));
    expect(wasKept).toBe(false);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.evaluate(name => fetch(name).then(reply => reply.ok), reader);
    expect(await isKept(page)).toBe(true);
});

test("a new version is offered, and unsent work that the browser may clear is pointed out", async () => {
    const { page } = await openTill();
    await tap(page, "Confirm");
    await button(page, "New sale").waitFor();
    await page.reload();
    await see(page, /^This browser has not promised to keep unsent sales/);

    const worker = path.join(webDir, "serviceWorker.js");
    writeFileSync(worker, readFileSync(worker, "utf8").replace('"version":"', '"version":"next'));
    await goOnline(page);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await button(page, "Update now").waitFor();
    await look(page, "update");
    await Promise.all([page.waitForEvent("load"), tap(page, "Update now")]);
    await atHome(page);
    expect(await page.evaluate(() => caches.keys())).toEqual([
        expect.stringMatching(/^shop-pos-next/),
    ]);
});

test("with no room left a sale is refused, and goes through once there is", async () => {
    const { page, sales } = await openTill();
    const devTools = await page.context().newCDPSession(page);
    const origin = app.server.url;
    await devTools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 });
    // An open file has been given some room in advance, which these sales use up.
    const full = page.getByText(/^This device has no room left/);
    let sold = 0;
    for (; sold < 40; sold++) {
        await tap(page, "Confirm");
        await full.or(button(page, "New sale")).waitFor();
        if (await full.isVisible()) break;
        await tap(page, "New sale");
        await button(page, /^Rice/).click();
        await tap(page, /^Charge/);
    }
    expect(sold).toBeLessThan(40);
    await devTools.send("Storage.overrideQuotaForOrigin", { origin });
    await tap(page, "Confirm");
    await button(page, "New sale").waitFor();
    await goOnline(page);
    await synced(page);
    expect(await sales()).toBe(100 * (sold + 1));
});

test("a database whose key is lost is set aside, and the shop comes again", async () => {
    const { page } = await openTill();
    await tap(page, "Confirm");
    await button(page, "Sync status: 1 pending").waitFor();
    await page.evaluate(async () => {
        const settled = request =>
            new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
        const db = await settled(indexedDB.open("shop-pos-keystore"));
        const secrets = db.transaction("secrets", "readwrite").objectStore("secrets");
        await settled(secrets.delete(IDBKeyRange.bound("key.", "key/")));
    });
    await page.reload();
    await see(page, "Getting your shop ready");
    await goOnline(page);
    await see(page, /was damaged.* 1 unsent item could not be read/);
    await look(page, "repaired");
    await tap(page, "Got it");
    await tap(page, "Sell");
    await button(page, /^Rice/).waitFor();
});
