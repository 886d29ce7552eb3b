import { createLocalBilling } from "../../src/Api/business/billing.js";
import { listLocations, saveLocation } from "../../src/Api/business/business.js";
import { inviteMember, listMembers } from "../../src/Api/business/team.js";
import { withServer } from "../support/shop.js";

const context = withServer();

test("a purchase reaches the listeners, and another device restores it", async () => {
    const team = await context.open({ business: { plan: "free" } });
    const other = createLocalBilling(await team.addDevice(team.accounts[0]));
    const billing = createLocalBilling(team.owner);
    const heard = [];
    const stop = billing.onChange(plan => heard.push(plan));
    expect(await billing.purchase("pro")).toBe("pro");
    expect(other.getPlan()).toBe("free");
    expect(await other.restore()).toBe("pro");
    stop();
    await billing.purchase("free");
    expect(heard).toEqual(["pro"]);
});

test("a downgrade first sends what was entered on Pro", async () => {
    const { owner } = await context.open();
    await saveLocation(owner, { name: "Market" });
    await createLocalBilling(owner).purchase("free");
    expect(owner.sync.status).toMatchObject({ pending: 0, refused: 0 });
    expect(listLocations(owner)).toMatchObject([
        { name: "Main", readOnly: false },
        { name: "Market", readOnly: true },
    ]);
});

test("an upgrade sends again what the free plan refused", async () => {
    const team = await context.open();
    const other = await team.addDevice(team.accounts[0]);
    await saveLocation(other, { name: "Market" });
    await createLocalBilling(team.owner).purchase("free");
    await team.syncAll();
    expect(other.sync.status.refused).toBe(1);
    await createLocalBilling(other).purchase("pro");
    expect(other.sync.status).toMatchObject({ pending: 0, refused: 0 });
});

test("only the owner changes the plan", async () => {
    const manager = await (await context.open()).addMember("manager");
    await expect(createLocalBilling(manager).purchase("free")).rejects.toMatchObject({
        code: "forbidden",
    });
});

test("an invite can name a location that has not synced yet", async () => {
    const { owner } = await context.open();
    const locationIds = [(await saveLocation(owner, { name: "Market" })).id];
    await inviteMember(owner, { email: "ada@example.com", role: "cashier", locationIds });
    expect(await listMembers(owner)).toMatchObject([
        { role: "owner" },
        { status: "invited", locationIds },
    ]);
});
