import { readdirSync, readFileSync } from "node:fs";
import { requestMagicLink } from "../../src/Api/account.js";
import { nodeClient } from "../../tools/nodeDevice.js";
import { button, fill, goTo, look, setUpApp, synced, tap } from "../support/browser.js";
import { crowd, CROWDED } from "../support/crowdedShop.js";

const app = setUpApp();

// What is left of a small phone's width when its browser enlarges everything 1.4 times.
const ENLARGED = { viewport: { width: 257, height: 740 } };

/** Routes are declared beside JSX, which Node cannot import, so their names are read as text. */
const routeNames = () => {
    const lists = readdirSync("src/Screens", { recursive: true })
        .filter(file => file.endsWith("screens.js"))
        .map(file => readFileSync(`src/Screens/${file}`, "utf8"));
    const [, account] = /ACCOUNT_SCREENS = \{(.*?)\}/s.exec(
        readFileSync("src/Routes/Routes.jsx", "utf8"),
    );
    return [...lists.join().match(/(?<=name: ")\w+/g), ...account.match(/\w+/g)];
};

/** Runs in the page: the amounts that are split over two lines, or cut off at a side. */
const spoiltAmounts = () => {
    const spoilt = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const node = texts.currentNode;
        for (const { 0: amount, index } of node.data.matchAll(/₦[\d,]+\.\d\d/g)) {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + amount.length);
            const pieces = [...range.getClientRects()];
            const text = node.parentElement;
            const frames = [document.body, text, text.closest("button") ?? text];
            const sides = frames.map(frame => frame.getBoundingClientRect());
            const isWhole = pieces.every(
                ({ top, left, right }) =>
                    Math.abs(top - pieces[0].top) < 8 &&
                    sides.every(side => left >= side.left - 1 && right <= side.right + 1),
            );
            if (!isWhole) spoilt.push(node.data);
        }
    }
    return spoilt;
};

const BACK = "Back";
const tab = name => ({ role: "tab", name });
const chip = name => ({ role: "radio", name });
const REPORTS = ["Profit and loss", "Top products", "Slow movers", "Tax", "Branch comparison"];

/** From each entry of the drawer: what to tap, and the screen that it must lead to, if any. */
const TOURS = {
    Sell: ["Sell", [/Industrial/, "Sell"], [/^Charge/, "Sell"]],
    Sales: ["Sales", [/Chukwuemeka/, "Receipt"], [/^Return/, "SaleReturn"]],
    Customers: [
        "Contacts",
        ["More"],
        ["Import from a file", "ContactImport"],
        [BACK],
        ["More"],
        ["Find duplicates", "Duplicates"],
        [BACK],
        ["More"],
        ["Whom to chase", "Ageing"],
        [/^Chukwuemeka/, "Contact"],
        ["Record payment", "Payment"],
        [BACK],
        ["Edit", "ContactEdit"],
        [BACK],
        ["Merge", "ContactMerge"],
        [BACK],
        ["History", "ContactHistory"],
        [BACK],
        ["Statement", "Statement"],
        [/^Payment /, "PaymentReceipt"],
    ],
    Suppliers: ["Contacts", [/^West African/, "Contact"]],
    Products: ["Products", ["Categories", "Categories"], [BACK], [/Industrial/, "ProductEdit"]],
    Inventory: [
        "Inventory",
        ...["Receive", "Adjust", "Transfer", "Convert"].flatMap(move => [
            [new RegExp(`^${move}.*Industrial`), move],
            [BACK],
        ]),
        ["Stock count", "StockCount"],
        [BACK],
        ["Restock", "Restock"],
        [BACK],
        ["Deliveries", "Deliveries"],
        [/West African/, "Delivery"],
        ["Send goods back", "SupplierReturn"],
    ],
    "Purchase orders": ["Orders", [/West African/, "Order"], ["Edit order", "OrderEdit"]],
    Money: [
        "Money",
        [/Clearing/, "ExpenseEdit"],
        [BACK],
        [tab("Cash position"), "Money"],
        [tab("Payments"), "Money"],
        ["Record payment", "PaymentEntry"],
    ],
    Reports: ["Reports", ...REPORTS.map(name => [chip(name), "Reports"])],
    Activity: ["Activity"],
    Team: ["Team", ["Invite someone", "MemberEdit"]],
    Settings: [
        "Settings",
        [/^Business details/, "BusinessDetails"],
        [BACK],
        [/^Locations/, "Locations"],
        [BACK],
        [/^Plan/, "Plan"],
        [BACK],
        [/^Delete business/, "DeleteBusiness"],
        ["Sync status", "SyncStatus"],
    ],
};

test("every screen passes axe, and keeps its amounts whole when enlarged", async () => {
    const { owner } = await app.seed(CROWDED);
    await crowd(owner);
    await owner.sync.run();
    const page = await app.open(ENLARGED);
    const seen = [];
    const inspect = async name => {
        const screen = page.getByTestId(`screen ${name}`).filter({ visible: true });
        await screen.waitFor();
        if (name !== "Opening")
            await screen
                .getByText(/^Loading/)
                .first()
                .waitFor({ state: "hidden" });
        await look(page, `screen ${seen.push(name)} ${name}`);
        expect({ name, spoilt: await page.evaluate(spoiltAmounts) }).toEqual({ name, spoilt: [] });
    };

    await inspect("Welcome");
    await requestMagicLink(nodeClient(app.server.url), owner.account.email);
    await tap(page, "Paste a link");
    await fill(page, "Sign-in or invite link", app.server.mail.at(-1).link);
    await tap(page, "Continue");
    await inspect("LinkOffer");
    app.server.switches.refusal = {
        path: "/sync",
        status: 503,
        code: "serverFault",
        message: "Busy",
    };
    await tap(page, "Sign in");
    await inspect("NewPassword");
    await tap(page, /^(Not now|Skip)/);
    await button(page, "Try again").waitFor();
    await inspect("Opening");
    app.server.switches.refusal = null;
    await page.reload();
    await synced(page);
    await inspect("Home");

    for (const [entry, [first, ...steps]] of Object.entries(TOURS)) {
        await goTo(page, entry);
        await inspect(first);
        for (const [control, leadsTo] of steps) {
            const target = control.role
                ? page.getByRole(control.role, { name: control.name, exact: true })
                : button(page, control);
            await target.first().click();
            if (leadsTo) await inspect(leadsTo);
        }
        await page.reload();
    }
    await goTo(page, "Settings");
    await tap(page, /^Switch business/);
    await inspect("Businesses");

    expect(new Set(seen)).toEqual(new Set(routeNames()));
}, 300_000);
