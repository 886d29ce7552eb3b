import { searchProducts } from "../../src/Api/products/products.js";
import { inviteMember, listMembers, removeMember } from "../../src/Api/business/team.js";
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

const app = setUpApp();
const PASSWORD = "a long password";

const register = async (page, email) => {
    await tap(page, "New here? Create an account");
    await fill(page, "Email", email);
    await fill(page, "Password", PASSWORD);
    await tap(page, "Create account");
};

const databases = page =>
    page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));

test("a new owner creates a business, which then opens with no connection", async () => {
    const page = await app.open();
    await tap(page, "Sign in");
    await page.getByRole("alert").waitFor();
    await look(page, "welcome");
    await register(page, "new@example.com");

    await fill(page, "Business name", "Corner Store");
    await fill(page, "Tax rate", "seven");
    await tap(page, "Create business");
    await page.locator("[aria-label='Tax rate'][aria-invalid=true]").waitFor();
    await fill(page, "Tax rate", "7.25");
    await page.getByRole("switch", { name: "Do your prices include tax?" }).click();
    await tap(page, "Country: United States");
    await page.getByRole("searchbox").fill("niger");
    await look(page, "country");
    await tap(page, "Nigeria");
    await button(page, "Currency: NGN").waitFor();
    await look(page, "create");
    await tap(page, "Create business");
    await atHome(page);

    await goOffline(page);
    await page.reload();
    await button(page, "Sync status: Offline").waitFor();
    await look(page, "home-offline");
});

test("a wrong password and a missing connection are told apart", async () => {
    const page = await app.open();
    await submitSignIn(page, { email: "nobody@example.com", password: PASSWORD });
    await see(page, "The email or the password is wrong.");
    await goOffline(page);
    await tap(page, "Sign in");
    await see(page, /^No connection/);
    expect(await page.getByLabel("Email", { exact: true }).inputValue()).toBe("nobody@example.com");
});

test("a pasted sign-in link lets the user in and offers a new password", async () => {
    const { email } = (await app.seed()).owner.account;
    const page = await app.open();
    await fill(page, "Email", email);
    await tap(page, "Forgot password?");
    await see(page, /^We sent a link/);
    await tap(page, "Paste a link");
    await fill(page, "Sign-in or invite link", `Open ${app.server.mail.at(-1).link}.`);
    await tap(page, "Continue");
    await see(page, "Sign in with your link");
    await look(page, "link");
    await tap(page, "Sign in");
    await see(page, /^Your old password has stopped working/);
    await look(page, "new-password");
    await fill(page, "New password", PASSWORD);
    await tap(page, "Set password");
    await atHome(page);
    const reply = await app.server.call("POST", "/auth/login", {
        body: { email, password: PASSWORD },
    });
    expect(reply.status).toBe(200);
});

test("an invited cashier joins, and has no Reports in the menu", async () => {
    const team = await app.seed();
    const invite = {
        email: "till@example.com",
        role: "cashier",
        locationIds: [team.locationId("Main")],
    };
    const page = await app.open({ url: (await inviteMember(team.owner, invite)).link });
    await see(page, /^Corner Store has invited you as its cashier/);
    await page.reload();
    await register(page, invite.email);
    await tap(page, "Accept invite");
    await tap(page, "Open menu");
    const menu = page.getByRole("navigation");
    await button(menu, "Sell").waitFor();
    expect(await button(menu, "Reports").count()).toBe(0);
    await look(page, "menu");
});

test("an invitee who registers by password is asked to prove the address, and then joins", async () => {
    const team = await app.seed();
    const email = "unproven@example.com";
    await inviteMember(team.owner, {
        email,
        role: "manager",
        locationIds: [team.locationId("Main")],
    });
    const page = await app.open();
    await register(page, email);
    await see(page, "You are invited");
    await look(page, "prove");
    await tap(page, "Email me a link");
    await see(page, /^We sent a sign-in link/);
    await page.goto(app.server.mail.at(-1).link);
    await tap(page, "Sign in");
    await see(page, "Invited as Manager");
    await tap(page, "Accept invite");
    await atHome(page);
});

test("a refused refresh returns to Welcome, and the waiting item is sent after signing in", async () => {
    const { owner } = await app.seed();
    const page = await app.signIn(owner);
    await goOffline(page);
    await tap(page, "Add product");
    await fill(page, "Name", "Rice");
    await tap(page, "Back");
    await tap(page, "Keep editing");
    await fill(page, "Selling price", "80");
    await tap(page, "Save");
    await button(page, "Sync status: 1 pending").waitFor();
    for (const name of ["Done", "Open menu", "Sign out"]) await tap(page, name);
    await see(page, /^1 item has not reached the server/);
    await tap(page, "Cancel");

    app.server.switches.refusal = { status: 401, code: "signedOut", message: "Signed out" };
    try {
        await goOnline(page);
        await see(page, /^1 item waits on this device/);
    } finally {
        app.server.switches.refusal = null;
    }
    await look(page, "expired");
    await submitSignIn(page, owner.account);
    await synced(page);
    await owner.sync.run();
    expect((await searchProducts(owner, {})).items).toMatchObject([{ name: "Rice" }]);
});

test("a second tab says that the shop is open in the first", async () => {
    const first = await app.signIn((await app.seed()).owner);
    const second = await first.context().newPage();
    await second.goto(app.server.url);
    await see(second, "The shop is open in another tab");
    await first.close();
    await tap(second, "Try again");
    await atHome(second);
});

test("signing out keeps the database, and a deletion wipes it", async () => {
    const { owner } = await app.seed();
    const page = await app.signIn(owner);
    await tap(page, "Open menu");
    await tap(page, "Sign out");
    await see(page, "Sign out?");
    await look(page, "sign-out");
    await tap(page.getByRole("dialog"), "Sign out");
    await button(page, "Sign in").waitFor();
    expect(await databases(page)).toHaveLength(1);

    await submitSignIn(page, owner.account);
    await atHome(page);
    await owner.request({ method: "post", url: "/deletion-request", data: {} });
    await page.reload();
    await see(page, /^The business was deleted/);
    await page.waitForFunction(() => !localStorage.getItem("session")?.includes("shop-"));
    expect(await databases(page)).toEqual([]);
});

test("a member who is removed hands in their work, and cannot open the shop again, offline either", async () => {
    const team = await app.seed();
    const manager = await team.addMember("manager");
    const page = await app.signIn(manager);
    await tap(page, "Add product");
    await fill(page, "Name", "Rice");
    await fill(page, "Selling price", "80");
    await team.owner.sync.run();
    const members = await listMembers(team.owner);
    await removeMember(team.owner, members.find(({ role }) => role === "manager").id);
    await tap(page, "Save");
    await see(page, "You are no longer on that business's team.");
    await look(page, "removed");
    await page.waitForFunction(() => !localStorage.getItem("session").includes("shop-"));
    expect(await databases(page)).toEqual([]);
    await goOffline(page);
    await page.reload();
    await see(page, /^No connection/);
    expect(await button(page, /Corner Store/).count()).toBe(0);
    await team.owner.sync.run();
    expect(await team.owner.db.all("SELECT 1 FROM documents WHERE kind = 'held'")).toHaveLength(1);
});

test("the working location outlasts a sign-out, and a stalled link does not hide the shop", async () => {
    const { owner } = await app.seed({ locations: ["Main", "Quay"] });
    const page = await app.signIn(owner);
    for (const name of ["Open menu", "Location: Main", "Quay", "Sign out"]) await tap(page, name);
    await tap(page.getByRole("dialog"), "Sign out");
    await submitSignIn(page, owner.account);
    await atHome(page);
    await see(page, "Quay");

    await page.context().route("**/me", () => {});
    await goTo(page, "Switch business");
    await tap(page, /Corner Store/);
    await atHome(page);
    await see(page, "Quay");
});
