import { readdirSync, readFileSync } from "node:fs";
import { requestMagicLink } from "../../src/Api/signIn/users.js";
import { nodeClient } from "../../tools/nodeDevice.js";
import { button, ENLARGED, fill, goTo, look, setUpApp, synced, tap } from "../support/browser.js";
import { crowd, CROWDED } from "../support/crowdedShop.js";
import { expectWhole, read } from "./screenText.js";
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
