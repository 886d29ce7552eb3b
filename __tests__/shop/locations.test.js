import { listLocations, saveLocation } from "../../src/Api/business/business.js";
import { setPlan } from "../../src/Api/business/team.js";
import { withServer } from "../support/shop.js";

const context = withServer();

test("on the free plan an archived first location can be restored, and no two share a name", async () => {
    const team = await context.open({ business: { locations: ["Main", "Quay"] } });
    const { owner } = team;
    await expect(saveLocation(owner, { name: "quay" })).rejects.toMatchObject({
        code: "locationNameTaken",
        field: "name",
    });
    await setPlan(owner, "free");
    const id = team.locationId("Main");
    for (const archived of [true, false]) await saveLocation(owner, { id, archived });
    await team.syncAll();
    expect(owner.sync.status.refused).toBe(0);
    expect(listLocations(owner).map(({ name, readOnly }) => [name, readOnly])).toEqual([
        ["Main", false],
        ["Quay", true],
    ]);
    await expect(saveLocation(owner, { name: "Hill" })).rejects.toMatchObject({
        code: "locationLimit",
    });
});
