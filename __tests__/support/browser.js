import { existsSync, mkdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { chromium } from "playwright-core";
import { launchOptions } from "../../tools/chromium.js";
import { openBusiness } from "../../tools/team.js";
import { atMidday } from "./midday.js";
import { startTestServer } from "./server.js";

const PHONE = {
    viewport: { width: 360, height: 740 },
    locale: "en-US",
    // A business that a test creates on screen takes this zone, so midnight must not be near there.
    timezoneId: new Date().getUTCHours() < 6 ? "Pacific/Honolulu" : "America/New_York",
};
// What is left of a small phone's width when its browser enlarges everything 1.4 times.
export const ENLARGED = { viewport: { width: 257, height: 740 } };
const WAIT_MS = 20_000;

const literal = text => text.replace(/[^\w\s]/g, "\\$&");

/** A string is the button's whole name, or the part before a colon. */
export const button = (scope, name) =>
    scope.getByRole("button", {
        name: typeof name === "string" ? new RegExp(`^${literal(name)}(: .*)?$`) : name,
    });
export const tap = (scope, name) => button(scope, name).click();
export const fill = (scope, name, text) =>
    scope.getByRole("textbox", { name, exact: true }).fill(text);

/** Waits for text on show. A string must be an element's whole text. */
export const see = (scope, text) =>
    scope.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

export const atHome = page => button(page, "Open menu").waitFor();
export const synced = page => button(page, "Sync status: Synced").waitFor();

export const submitSignIn = async (page, { email, password }) => {
    await fill(page, "Email", email);
    await fill(page, "Password", password);
    await tap(page, "Sign in");
};

/** From Home, opens an entry of the drawer. */
export const goTo = async (page, entry) => {
    await tap(page, "Open menu");
    await tap(page.getByRole("navigation"), entry);
};

/** Cuts the connection, once the app is able to reload without one. */
export const goOffline = async page => {
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await page.context().setOffline(true);
};

export const goOnline = page => page.context().setOffline(false);

const AXE = readFileSync(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8");

/** Runs in the page. Describing all that passes, and sending it to Node, would take longer than checking. */
const seriousViolations = async () => {
    const { violations } = await window.axe.run({ resultTypes: ["violations"] });
    return violations
        .filter(({ impact }) => ["serious", "critical"].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
};

/** Fails on anything that axe rates serious or critical. */
export const expectAccessible = async page => {
    if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(AXE);
    expect(await page.evaluate(seriousViolations)).toEqual([]);
};

/** Saves a picture in the folder that SHOTS names, if it names one. */
export const screenshot = async (page, name) => {
    if (!process.env.SHOTS) return;
    mkdirSync(process.env.SHOTS, { recursive: true });
    // Sheets and the drawer slide in.
    await page.waitForTimeout(400);
    await page.screenshot({ path: path.join(process.env.SHOTS, `${name}.png`) });
};

export const look = async (page, name) => {
    await screenshot(page, name);
    await expectAccessible(page);
};

/**
 * Call once at the top of a test file. Its tests share a real server and a Chromium. Each test gets
 * fresh browser profiles, and fails if one of its pages throws or logs an error.
 */
export const setUpApp = ({ server: serverOptions, args = [] } = {}) => {
    const contexts = [];
    const teams = [];
    const errors = [];
    let browser;

    const watch = page => {
        page.on("pageerror", error => errors.push(error.stack));
        page.on("console", message => {
            // Chromium logs every refused or failed request, which tests cause on purpose.
            if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
                errors.push(message.text());
        });
    };

    const app = {
        server: null,

        /** A business with its owner's Node device: see openBusiness. */
        async seed(business) {
            teams.push(await openBusiness(app.server.url, atMidday({ business })));
            return teams.at(-1);
        },

        /** A device that has never seen the app. The options are Playwright's, for its context. */
        async open({ url = app.server.url, ...options } = {}) {
            const context = await browser.newContext({ ...PHONE, ...options });
            contexts.push(context);
            context.setDefaultTimeout(WAIT_MS);
            context.on("page", watch);
            const page = await context.newPage();
            await page.goto(url);
            return page;
        },

        /** A new device at Home, synced, for the user of a seeded device. */
        async signIn(device, options) {
            await device.sync.run();
            const page = await app.open(options);
            await submitSignIn(page, device.account);
            await atHome(page);
            await synced(page);
            return page;
        },
    };

    beforeAll(async () => {
        const webDir = process.env.WEB_DIR ?? "dist/web";
        if (!existsSync(path.join(webDir, "index.html")))
            throw new Error("Run `npm run build` first.");
        app.server = await startTestServer({ webDir, ...serverOptions });
        browser = await chromium.launch(launchOptions(args));
    });

    afterEach(async () => {
        const last = contexts.at(-1)?.pages()[0];
        if (last)
            await screenshot(last, `end ${expect.getState().currentTestName.replace(/\W+/g, " ")}`);
        await Promise.all([...contexts.splice(0), ...teams.splice(0)].map(one => one.close()));
        expect(errors.splice(0)).toEqual([]);
    });

    afterAll(async () => {
        await browser?.close();
        await app.server?.close();
    });

    return app;
};
