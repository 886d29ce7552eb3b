import { readdirSync, readFileSync } from "node:fs";
import { requestMagicLink } from "../../src/Api/signIn/users.js";
import { STAFF_ROLES } from "../../src/Protocol/signIn.js";
import { nodeClient } from "../../tools/nodeDevice.js";
import {
    button,
    ENLARGED,
    fill,
    goTo,
    look,
    screenshot,
    setUpApp,
    synced,
    tap,
} from "../support/browser.js";
import { crowd, CROWDED } from "../support/crowdedShop.js";
import { sellUnits } from "../support/shop.js";
import { tour } from "./tour.js";

const app = setUpApp();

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
            // A fraction of a pixel too much is enough for an ellipsis to take the last digits.
            const isElided =
                getComputedStyle(text).textOverflow === "ellipsis" &&
                pieces.some(({ right }) => right > sides[1].right + 0.02);
            if (!isWhole || isElided) spoilt.push(node.data);
        }
    }
    return spoilt;
};

/** Runs in the page: words that spill out of their button, and names that lose their last lines. */
const spoiltWords = () =>
    [...document.querySelectorAll("[dir=auto]:not([aria-hidden])")]
        .filter(text => {
            const { webkitLineClamp, fontSize } = getComputedStyle(text);
            const isName = webkitLineClamp !== "none" && parseFloat(fontSize) > 12;
            const { left, right } = text.getBoundingClientRect();
            const frame = (text.closest("button") ?? text).getBoundingClientRect();
            return (
                (isName && text.scrollHeight > text.clientHeight + 4) ||
                left < frame.left ||
                right > frame.right
            );
        })
        .map(text => text.textContent);

/** Runs in the page: texts whose first word is broken over two lines. */
const brokenWords = () =>
    [...document.querySelectorAll("[dir=auto]")]
        .filter(({ firstChild: node }) => {
            const [word] = /^\p{L}+(?= )/u.exec(node?.data ?? "") ?? [];
            if (!word) return false;
            const range = new Range();
            range.setStart(node, 0);
            range.setEnd(node, word.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        })
        .map(text => text.textContent);

// A missing string shows as its key, and a missing value as one of the others.
const RAW_TEXT = /^[a-z]\w*([.:]\w+)+$|\{\{|\b(undefined|null|NaN)\b|went wrong|did not load/m;

/** Waits for a screen and its data, checks what it says, and gives that text. */
const read = async (page, name) => {
    const screen = page.getByTestId(`screen ${name}`).filter({ visible: true });
    await screen.waitFor();
    if (name !== "Opening")
        await screen
            .getByText(/^Loading/)
            .first()
            .waitFor({ state: "hidden" });
    const text = await screen.innerText();
    expect(text).not.toMatch(RAW_TEXT);
    return text;
};

/** A tour is long, so it goes on past a spoilt text, and they are all reported at its end. */
const spoiltScreens = [];
afterEach(() => expect(spoiltScreens.splice(0)).toEqual([]));

const expectWhole = async (page, name) => {
    const checks = [spoiltAmounts, spoiltWords, brokenWords];
    const spoilt = (await Promise.all(checks.map(check => page.evaluate(check)))).flat();
    if (spoilt.length > 0) spoiltScreens.push({ name, spoilt });
};

test("every screen passes axe, and keeps its names and amounts whole when enlarged", async () => {
    const { owner } = await app.seed(CROWDED);
    await crowd(owner);
    await owner.sync.run();
    const page = await app.open(ENLARGED);
    const seen = [];
    const inspect = async name => {
        await read(page, name);
        await look(page, `screen ${seen.push(name)} ${name}`);
        await expectWhole(page, name);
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
    await tap(page, "Use only links to sign in");
    await button(page, "Try again").waitFor();
    await inspect("Opening");
    app.server.switches.refusal = null;
    await page.reload();
    await synced(page);
    await tour(page, "owner", inspect);
    await goTo(page, "Settings");
    await tap(page, /^Switch business/);
    await inspect("Businesses");

    expect(new Set(seen)).toEqual(new Set(routeNames()));
});

test.each(STAFF_ROLES)(
    "the %s is offered their own screens, and each of them opens",
    async role => {
        const team = await app.seed(CROWDED);
        const { generator, customer } = await crowd(team.owner);
        await team.syncAll();
        const member = await team.addMember(role);
        if (role === "cashier") await sellUnits(member, generator, 1, { customer });
        const page = await app.signIn(member);
        const texts = [];

        await tour(page, role, async name => {
            await screenshot(page, `${role} ${texts.push(await read(page, name))} ${name}`);
            await expectWhole(page, name);
        });

        expect(texts.some(text => /cost|profit|987,654,321/i.test(text))).toBe(role !== "cashier");
    },
);
