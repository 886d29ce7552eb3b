import { acceptInvite, register } from "../../src/Api/signIn/users.js";
import { saveLocation } from "../../src/Api/business/business.js";
import { inviteMember, listMembers, setPlan } from "../../src/Api/business/team.js";
import { nodeClient } from "../../tools/nodeDevice.js";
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
    tap,
} from "../support/browser.js";
import { PASSWORD } from "../support/server.js";
import { addProduct, sellUnits } from "../support/shop.js";
import { sheet } from "../support/till.js";

const SUPPORT = "help@example.com";
const app = setUpApp({ server: { supportContact: SUPPORT } });

const ANNEX = "Annex by the old railway station, second floor";

test("an invite shared by hand makes a member, who is then promoted and removed", async () => {
    const email = "adaeze.okonkwo.fernandez@a-long-company-name.example.com";
    const team = await app.seed({ locations: ["Main", ANNEX] });
    const page = await app.signIn(team.owner, {
        permissions: ["clipboard-read", "clipboard-write"],
    });
    await goTo(page, "Team");
    await see(page, "Owner (you)");
    await look(page, "team-alone");
    await tap(page, "Invite someone");
    await fill(page, "Email", "ada@");
    await tap(page, "Send invite");
    await see(page, "That does not look like an email address.");
    await fill(page, "Email", email);
    await page.getByRole("checkbox", { name: "Main" }).click();
    await tap(page, "Send invite");
    await see(page, "Choose at least one location.");
    await page.getByRole("checkbox", { name: ANNEX }).click();
    await look(page, "team-invite");
    await tap(page, "Send invite");
    await see(page, "Invite ready");
    await look(page, "team-link");
    await tap(page, "Share link");
    await see(page, "Link copied");
    const [url] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);
    await tap(page, "Done");
    await see(page, "Invited");
    await look(page, "team-invited");

    const staff = await app.open({ url });
    await tap(staff, "New here? Create an account");
    await fill(staff, "Email", email);
    await fill(staff, "Password", PASSWORD);
    await tap(staff, "Create account");
    await tap(staff, "Accept invite");
    await atHome(staff);
    await goTo(staff, "Settings");
    await see(staff, SUPPORT);
    expect(await button(staff, /Export|Plan|Delete/).count()).toBe(0);
    await look(staff, "settings-cashier");

    await page.reload();
    await goTo(page, "Team");
    await tap(page, /adaeze/);
    await button(page, "Remove from team").waitFor();
    await page.getByRole("radio", { name: "Manager" }).click();
    await look(page, "team-member");
    await tap(page, "Save");
    await see(page, "Saved");
    await team.syncAll();
    expect((await listMembers(team.owner))[1]).toMatchObject({
        status: "active",
        role: "manager",
        locationIds: [team.locationId(ANNEX)],
    });

    await tap(page, /adaeze/);
    await tap(page, "Remove from team");
    await tap(sheet(page), "Remove from team");
    await see(page, "Removed from the team");
    await staff.reload();
    await see(staff, "You are no longer on that business's team.");
});

test("a new link replaces an invite's old one, and withdrawing it stops both", async () => {
    const team = await app.seed();
    const email = "late@example.com";
    const invite = { email, role: "cashier", locationIds: [team.locationId("Main")] };
    const first = await inviteMember(team.owner, invite);
    const client = nodeClient(app.server.url);
    await register(client, { email, password: PASSWORD });
    const expectDead = token =>
        expect(acceptInvite(client, { token })).rejects.toMatchObject({ code: "inviteExpired" });

    const page = await app.signIn(team.owner);
    await goTo(page, "Team");
    await tap(page, /late@/);
    await tap(page, "Send a new link");
    const [, token] = (await page.getByText(/^http.*invite#/).textContent()).split("#");
    expect(token).not.toBe(first.token);
    await expectDead(first.token);
    await tap(page, "Done");

    await tap(page, /late@/);
    await tap(page, "Withdraw invite");
    await tap(sheet(page), "Withdraw invite");
    await see(page, "Invite withdrawn");
    await button(page, /late@/).waitFor({ state: "detached" });
    await expectDead(token);
});

test("a member is told of a read-only location before any typing, and of having none", async () => {
    const team = await app.seed({ locations: ["Main", "Annex"] });
    await sellUnits(team.owner, await addProduct(team.owner), 1, {
        locationId: team.locationId("Annex"),
    });
    await team.syncAll();
    const manager = await team.addMember("manager", ["Annex"]);
    await setPlan(team.owner, "free");
    const page = await app.signIn(manager);
    await goTo(page, "Inventory");
    await see(page, "Annex is read-only on the free plan.");

    await saveLocation(team.owner, { id: team.locationId("Annex"), archived: true });
    await team.syncAll();
    await page.reload();
    await goTo(page, "Inventory");
    await see(page, "You have no location");
    await tap(page, "Back");
    await goTo(page, "Sales");
    await tap(page, /A-0001/);
    await tap(page, "Return goods");
    await see(page, "You have no location");
});

test("an upgrade allows a second location, and a downgrade makes it read-only", async () => {
    const team = await app.seed({ plan: "free" });
    const page = await app.signIn(team.owner);
    await goTo(page, "Settings");
    await tap(page, /Locations/);
    await tap(page, "Add location");
    await tap(page, "See plans");
    await see(page, /takes no payment/);
    await look(page, "plan-free");
    await tap(page, "Upgrade to Pro");
    await see(page, "Priority");
    await look(page, "plan-pro");
    await tap(page, "Back");

    await tap(page, "Add location");
    await fill(page, "Location name", ANNEX);
    await tap(page, "Save");
    await tap(page, /Annex/);
    await look(page, "location-sheet");
    await tap(page, "Work here");
    await button(page, /Annex.*Working here/).waitFor();
    await tap(page, "Back");

    await tap(page, /Plan/);
    await tap(page, "Move to Free");
    await see(page, /second floor becomes read-only/);
    await look(page, "plan-downgrade");
    await tap(sheet(page), "Move to Free");
    await see(page, "You are on the free plan");
    await tap(page, "Back");
    await tap(page, /Locations/);
    await see(page, "Read-only");
    await button(page, /Main.*Working here/).waitFor();
    await look(page, "locations");
    await team.syncAll();
    expect(team.owner.business.plan).toBe("free");
    expect(team.owner.locations.map(({ name }) => name)).toEqual(["Main", ANNEX]);

    await tap(page, /Annex/);
    await tap(page, "Archive");
    await tap(sheet(page), "Archive");
    await see(page, "Archived");
    await tap(page, /Annex/);
    await tap(page, "Restore");
    await tap(page, "See plans");
    await goOffline(page);
    await tap(page, "Upgrade to Pro");
    await see(page, "Changing the plan needs a connection.");
});

test("a location is renamed, and Activity says so", async () => {
    const page = await app.signIn((await app.seed()).owner);
    await goTo(page, "Settings");
    await tap(page, /Locations/);
    await tap(page, /^Main/);
    await fill(page, "Location name", "Depot");
    await tap(page, "Save");
    await button(page, /Depot.*Working here/).waitFor();
    await page.reload();
    await goTo(page, "Activity");
    await see(page, "Renamed a location to Depot");
});

test("a location refused after a downgrade is saved as archived", async () => {
    const team = await app.seed();
    const page = await app.signIn(team.owner);
    await goOffline(page);
    await setPlan(team.owner, "free");
    await goTo(page, "Settings");
    await tap(page, /Locations/);
    await tap(page, "Add location");
    await fill(page, "Location name", "Depot");
    await tap(page, "Save");
    await goOnline(page);
    await tap(page, /^Sync status: .*refused/);
    await tap(page, "Save as archived");
    await see(page, /are kept\. You can restore it later\.$/);
    await tap(sheet(page), "Save as archived");
    await see(page, "Everything is synced");
    await team.syncAll();
    expect(team.owner.allLocations[1]).toMatchObject({ name: "Depot", archived: true });
});
