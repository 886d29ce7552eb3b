import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { barcodeCameraFlags } from "../support/barcodeVideo.js";
import {
    button,
    expectAccessible,
    fill,
    screenshot,
    see,
    setUpApp,
    tap,
} from "../support/browser.js";
import { openTill, ringUp, RICE_CODE, seedTill, sheet } from "../support/till.js";

const folder = mkdtempSync(path.join(tmpdir(), "camera-"));
const app = setUpApp({ args: await barcodeCameraFlags(path.join(folder, "rice.y4m"), RICE_CODE) });
afterAll(() => rmSync(folder, { recursive: true }));

test("an item held under the camera counts once, with the cart in view", async () => {
    const { shop } = await seedTill(app);
    const page = await openTill(app, shop, { permissions: ["camera"] });
    await tap(page, "Scan with the camera");
    await button(page, "Quantity of Rice: 1").waitFor();
    const played = () => document.querySelector("video").currentTime;
    const until = (await page.evaluate(played)) + 3;
    await page.waitForFunction(time => document.querySelector("video").currentTime > time, until);
    expect(await button(page, "Charge $0.80").count()).toBe(1);
    await expectAccessible(page);
});

test("a denied camera leaves typing, and an unknown code becomes a product in the same cart", async () => {
    const { shop } = await seedTill(app);
    const page = await openTill(app, shop, { permissions: [] });
    await tap(page, "Scan with the camera");
    await see(page, /The camera is not allowed/);
    for (const code of [RICE_CODE, "4006381333931"]) {
        await fill(page, "Type a barcode", code);
        await tap(page, "Enter");
    }
    await see(page, "No product has the code 4006381333931.");
    await screenshot(page, "denied");
    await expectAccessible(page);
    await tap(page, "Add product");
    await fill(page, "Name", "Pen");
    await page.getByRole("textbox", { name: /^(Selling )?price/i }).fill("2");
    await page.getByRole("button", { name: /^Save/ }).first().click();
    await button(page, "Charge $2.80").waitFor();
});

test("a keyboard scanner loses no scan, presses no button, and changes no payment", async () => {
    const { shop } = await seedTill(app);
    const page = await openTill(app, shop);
    await ringUp(page, "Oil");
    await page.keyboard.type(`${RICE_CODE}\n${RICE_CODE}\n`);
    await button(page, "Charge $14.10").waitFor();
    await page.getByRole("searchbox").click();
    await page.keyboard.type(`oil-1\n${RICE_CODE}\n`);
    await button(page, "Charge $27.40").waitFor();
    expect(await page.getByRole("searchbox").inputValue()).toBe("");

    await page.keyboard.type(`${RICE_CODE}\nZX-90817\nOIL-\n${RICE_CODE}\n`);
    await see(page, "Rice: 5 in the cart");
    await page.getByRole("searchbox").fill("oi");
    await ringUp(page, "Oil");
    await page.getByRole("searchbox").pressSequentially(`${RICE_CODE}\n`);
    await button(page, "Charge $42.30").waitFor();
    await see(page, "No product has the code ZX-90817.");
    await screenshot(page, "unknown code");
    await tap(page, "Existing product");
    await tap(sheet(page), /Rice/);

    await tap(page, "Charge $43.10");
    await page.keyboard.type("ZX-90817\n");
    await see(page, "ZX-90817 was not added. Close Payment to scan more.");
    await tap(page, "Close");
    await page.keyboard.type("ZX-90817\n");
    await button(page, "Charge $43.90").waitFor();
});
