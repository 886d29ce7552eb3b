import { atHome, ENLARGED, fill, goOffline, goTo, see, setUpApp, tap } from "../support/browser.js";
import { addProduct } from "../support/shop.js";

const app = setUpApp();

test("a screen that fails says so, and Back leads to a working app", async () => {
    const { owner } = await app.seed();
    await addProduct(owner, { price: 1234 });
    const page = await app.signIn(owner);
    // Drawing this one price throws, which React also logs.
    const mend = await page.evaluateHandle(() => {
        const { prototype } = Intl.NumberFormat;
        const sound = Object.getOwnPropertyDescriptor(prototype, "format");
        const { error } = console;
        console.error = () => {};
        Object.defineProperty(prototype, "format", {
            get() {
                return value => {
                    if (value === 12.34) throw new Error("Planted fault");
                    return sound.get.call(this)(value);
                };
            },
        });
        return () => {
            console.error = error;
            Object.defineProperty(prototype, "format", sound);
        };
    });
    await goTo(page, "Products");
    await see(page, "This screen stopped working");
    await tap(page, "Back");
    await atHome(page);
    await mend.evaluate(undo => undo());
    await goTo(page, "Products");
    await see(page, "$12.34");
});

test("a form moves to its faulty field, and its toast covers neither that nor the footer", async () => {
    const { owner } = await app.seed();
    await addProduct(owner);
    const page = await app.signIn(owner);
    await goTo(page, "Inventory");
    await tap(page, /^Receive.*Rice/);
    await fill(page, "Quantity", "1");
    await page.getByRole("radio", { name: "Part" }).click();
    await fill(page, "Amount paid", "99");
    await fill(page, "Quantity", "2");
    await tap(page, "Receive stock");

    const alert = text => page.getByRole("alert").filter({ hasText: text });
    const bottomOf = async locator => {
        const { y, height } = await locator.boundingBox();
        return y + height;
    };
    const { y: toastTop } = await alert("Not saved").boundingBox();
    await page.waitForFunction(
        ([error, limit]) => error.getBoundingClientRect().bottom < limit,
        [await alert("What was paid").elementHandle(), toastTop],
    );
    const { y: footerTop } = await page.getByText("Total", { exact: true }).boundingBox();
    expect(await bottomOf(alert("Not saved"))).toBeLessThan(footerTop);
    await fill(page, "Amount paid", "1");
    expect(await alert("Not saved").count()).toBe(0);
});

test("a form opens with the cursor in the field that must be typed first", async () => {
    const { owner } = await app.seed({ locations: ["Main", "Annex"] });
    await addProduct(owner);
    const page = await app.signIn(owner);
    for (const [entry, control, field] of [
        ["Products", "Add product", "Name"],
        ["Team", "Invite someone", "Email"],
        ["Inventory", "Receive Rice", "Quantity"],
        ["Inventory", "Adjust Rice", "Quantity"],
        ["Inventory", "Transfer Rice", "Quantity"],
        ["Inventory", "Convert Rice", "Quantity used"],
    ]) {
        await goTo(page, entry);
        await tap(page, control);
        await page.locator(`[aria-label="${field}"]:focus`).waitFor();
        await tap(page, "Back");
        await tap(page, "Back");
    }
});

test("with large text, a title stays whole beside the offline badge and two icons", async () => {
    const page = await app.signIn((await app.seed()).owner, ENLARGED);
    await goOffline(page);
    await goTo(page, "Customers");
    await see(page, "Offline");
    const title = page.getByRole("heading", { name: "Customers" });
    const { spill, lines } = await title.evaluate(text => ({
        spill: text.scrollWidth - text.clientWidth,
        lines: text.clientHeight / parseFloat(getComputedStyle(text).lineHeight),
    }));
    expect({ spill, lines }).toEqual({ spill: 0, lines: 1 });
});
