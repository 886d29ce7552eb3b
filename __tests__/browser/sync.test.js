import { issueMoveCode } from "../../server/backup/moveCode.js";
import { saveBusiness } from "../../src/Api/business/business.js";
import { recordPayment, reverse } from "../../src/Api/contacts/payments.js";
import { getCashPosition } from "../../src/Api/reports/reports.js";
import { requestMagicLink } from "../../src/Api/signIn/users.js";
import { readBooks } from "../../tools/simulation/checks.js";
import { openBusiness } from "../../tools/team.js";
import {
    atHome,
    button,
    fill,
    goOffline,
    goOnline,
    goTo,
    look,
    see,
    setUpApp,
    submitSignIn,
    synced,
    tap,
} from "../support/browser.js";
import { pushItems, saleItem } from "../support/payloads.js";
import { cleanUpAfterEach, register } from "../support/people.js";
import { startTestServer } from "../support/server.js";
import { addCustomer, addProduct, here, sellUnits } from "../support/shop.js";
import { changeAccess, salesOf } from "../support/syncing.js";
import { sheet } from "../support/till.js";

const app = setUpApp();
const keep = cleanUpAfterEach();

test("the owner reviews held money from Home, and is asked about a void that another till made first", async () => {
    const team = await app.seed({ locations: ["Main", "Quay"] });
    const { owner } = team;
    await saveBusiness(owner, { cashiersKeepBook: true });
    const [product, customer] = [await addProduct(owner), await addCustomer(owner)];
    const sale = await sellUnits(owner, product, 5);
    await team.syncAll();
    const cashier = await team.addMember("cashier", ["Main"]);
    await pushItems(cashier, [saleItem(product.id, { locationId: here(owner), currency: "UGX" })]);
    await sellUnits(cashier, product, 12, { customer });
    await recordPayment(cashier, { contactId: customer.id, locationId: here(owner), amount: 700 });
    await changeAccess(owner, cashier, { locationIds: [team.locationId("Quay")] });
    await team.syncAll();

    const page = await app.signIn(owner);
    await see(page, "3 items wait for you to accept or reject them.");
    await look(page, "review-home");
    await tap(page, "Review");
    await see(page, /it would count as \$1\.00/);
    await look(page, "review-list");
    await button(page, "Reject").first().click();
    await fill(page, "Reason", "Wrong currency");
    await look(page, "review-reject");
    await tap(sheet(page), "Reject");
    await tap(page, "Accept all 2");
    await tap(sheet(page), "Accept");
    await see(page, "Nothing to review");
    await look(page, "review-empty");
    await synced(page);
    await team.syncAll();
    expect(await salesOf(owner)).toBe(1700);

    await goOffline(page);
    await reverse(owner, { targetId: sale.id, reason: "Typo" });
    await team.syncAll();
    await tap(page, "Back");
    await goTo(page, "Sales");
    await tap(page, new RegExp(sale.number));
    await tap(page, /^Void/);
    await fill(page, "Reason", "Typo");
    await tap(sheet(page), /^Void/);
    await goOnline(page);
    await tap(page, "Sync status: 1 to answer");
    await see(page, /Was \$5\.00 handed back here too\?/);
    await look(page, "sync-doubled");
    await tap(page, "Yes, book it as paid out");
    await see(page, "Everything is synced");
    await team.syncAll();
    expect((await getCashPosition(owner)).position).toBe(200);
});

test("the owner puts the shop from their phone onto a new server at the old address", async () => {
    const webDir = process.env.WEB_DIR ?? "dist/web";
    const lost = await keep(startTestServer({ webDir }));
    const { owner, businessId } = await keep(openBusiness(lost.url));
    await sellUnits(owner, await addProduct(owner), 3);
    const page = await app.signIn(owner, { url: lost.url });
    await lost.close();
    const server = await keep(startTestServer({ webDir, port: Number(new URL(lost.url).port) }));
    const account = { email: owner.account.email, password: "a new password" };
    await register(server, account.email, account.password);

    await page.reload();
    await see(page, "This is a different server");
    await look(page, "move-replaced");
    await tap(page, "Go to this server");
    await submitSignIn(page, account);
    await button(page, /Corner Store/).waitFor();
    await look(page, "move-businesses");
    await tap(page, /Corner Store/);
    await atHome(page);
    await see(page, "The server does not know this shop");
    await look(page, "move-home");
    await tap(page, "Put the shop on this server");
    await fill(page, "One-time code", "1234");
    await tap(page, "Send the shop");
    await see(page, /That code is wrong/);
    await look(page, "move-code");
    await fill(page, "One-time code", await issueMoveCode(server.vault));
    await tap(page, "Send the shop");
    await synced(page);
    const { documents } = await readBooks(server.vault, businessId);
    expect(documents.filter(doc => doc.kind === "sale")).toMatchObject([{ total: 300 }]);
});

test("an open shop follows its user through a sign-in link from a new server at the old address", async () => {
    const webDir = process.env.WEB_DIR ?? "dist/web";
    const lost = await keep(startTestServer({ webDir }));
    const { owner } = await keep(openBusiness(lost.url));
    const page = await app.signIn(owner, { url: lost.url });
    await lost.close();
    const server = await keep(startTestServer({ webDir, port: Number(new URL(lost.url).port) }));
    await server.call("POST", "/auth/magic-link", { body: { email: owner.account.email } });
    await page.goto(server.mail.at(-1).link);
    await tap(page, "Sign in");
    await tap(page, "Not now");
    await tap(page, /Corner Store/);
    await see(page, "The server does not know this shop");
});

describe("a signed-out shop stays shut for its email on a new server at the same address", () => {
    const webDir = process.env.WEB_DIR ?? "dist/web";
    let lost, account;

    beforeEach(async () => {
        lost = await keep(startTestServer({ webDir }));
        ({ account } = (await keep(openBusiness(lost.url))).owner);
    });

    const signOut = async page => {
        await goTo(page, "Sign out");
        await tap(sheet(page), "Sign out");
    };

    const expectLocked = async (page, password) => {
        await button(page, "Sign in").waitFor();
        await lost.close();
        const server = await keep(
            startTestServer({ webDir, port: Number(new URL(lost.url).port) }),
        );
        await register(server, account.email, "a stranger's password");
        await submitSignIn(page, { email: account.email, password: "a stranger's password" });
        await see(page, "On this device, from another server");
        await tap(page, /Corner Store/);
        await fill(page, "Your earlier password", password);
        await tap(page, "Open the shop");
        await see(page, "The server does not know this shop");
    };

    const signedIn = async () => {
        const page = await app.open({ url: lost.url });
        await submitSignIn(page, account);
        await synced(page);
        return page;
    };

    test("after its server ended the session", async () => {
        const page = await signedIn();
        await lost.vault.db.deleteFrom("sessions").execute();
        await page.reload();
        await expectLocked(page, account.password);
    });

    test("after a sign-out while all was well", async () => {
        const page = await signedIn();
        await signOut(page);
        await expectLocked(page, account.password);
    });

    test("if its user came by a link, and so chooses a password on signing out with no server", async () => {
        await requestMagicLink(account.client, account.email);
        const page = await app.open({ url: lost.mail.at(-1).link });
        await tap(page, "Sign in");
        await tap(page, "Use only links to sign in");
        await synced(page);
        lost.switches.refusal = { status: 500, code: "serverFault", path: "/sync" };
        await page.reload();
        await button(page, /^Sync status: (?!Sync)/).waitFor();
        await signOut(page);
        await see(page, /at least 8/i);
        await look(page, "move-sign-out");
        await page.getByLabel("Choose a password for this device").fill("for this phone");
        await tap(sheet(page), "Sign out");
        await expectLocked(page, "for this phone");
    });
});

describe("a shop whose server has failed", () => {
    const webDir = process.env.WEB_DIR ?? "dist/web";
    let page, email, password, other;

    beforeEach(async () => {
        const lost = await keep(startTestServer({ webDir }));
        const { owner } = await keep(openBusiness(lost.url));
        ({ email, password } = owner.account);
        other = await keep(startTestServer({ webDir }));
        await register(other, email, "another password");
        page = await app.signIn(owner, { url: lost.url });
        lost.switches.refusal = { status: 500, code: "serverFault", path: "/sync" };
        await page.reload();
        await goTo(page, "Settings");
        await button(page, /Change server/).waitFor();
    });

    const signInOnOther = async () => {
        await fill(page, "Server address", other.url);
        await tap(page, "Connect");
        await sheet(page).waitFor({ state: "hidden" });
        await submitSignIn(page, { email, password: "another password" });
    };

    test("opens on another server only with the password that was used before signing out", async () => {
        await tap(page, /^Sign out/);
        await tap(page.getByRole("alertdialog").or(sheet(page)), "Sign out");
        await tap(page, "Server");
        await signInOnOther();
        await see(page, "On this device, from another server");
        await look(page, "move-locked");
        await tap(page, /Corner Store/);
        await fill(page, "Your earlier password", "another password");
        await tap(page, "Open the shop");
        await see(page, /not the password that you last used/);
        await look(page, "move-password");
        await fill(page, "Your earlier password", password);
        await tap(page, "Open the shop");
        await see(page, "The server does not know this shop");
    });

    test("follows its user to the server that they choose while signed in", async () => {
        await button(page, /Change server/).scrollIntoViewIfNeeded();
        await look(page, "move-settings");
        await tap(page, /Change server/);
        await signInOnOther();
        await tap(page, /Corner Store/);
        await see(page, "The server does not know this shop");
    });
});
