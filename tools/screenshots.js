import { chromium } from "playwright-core";
import { startServer } from "../server/start.js";
import { launchOptions } from "./chromium.js";
import { prepareDemo } from "./demo/prepareDemo.js";

// Remakes the README's pictures from the demo shop.

const webDir = process.env.WEB_DIR ?? "dist/web";
const server = await startServer({ inMemory: true, demo: prepareDemo, webDir });
// Without a folder of its own, the browser's file system is very slow. An empty name gives a temporary one.
const browser = await chromium.launchPersistentContext("", {
    ...launchOptions(),
    viewport: { width: 360, height: 740 },
    deviceScaleFactor: 1.5,
    locale: "en-US",
});
browser.setDefaultTimeout(120_000);
const [page] = browser.pages();

const button = (name, scope = page) => scope.getByRole("button", { name }).first();

const goTo = async entry => {
    await page.goto(server.url);
    await button("Open menu").click();
    await button(entry, page.getByRole("navigation")).click();
};

const save = async name => {
    // Lets sheets finish sliding.
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/pictures/${name}.png` });
};

try {
    await page.goto(server.url);
    await button(/Owner/).click();
    await button("Sync status: Synced").waitFor();
    // A first sign-in raises a stock alert.
    await button(/^Close$/).click();
    await save("home");

    await goTo(/^Sell/);
    for (const name of [/Whole milk/, /Cola/]) await button(name).click();
    await save("sell");

    await goTo(/^Customers/);
    await save("customers");
    await button(/days late/).click();
    await save("customer");
} finally {
    await browser.close();
    await server.close();
}
