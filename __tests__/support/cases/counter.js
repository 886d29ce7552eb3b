import { hashPin } from "../../../src/Rules/counter/pins.js";
import { OWNER, create } from "../items.js";
import { allRows } from "../../../src/Database/rows.js";

export default async ({ shop }) => {
    const owner = (await allRows(shop.db, "member")).find(row => row.userId === shop.userId);
    return {
        saveStaff: [OWNER, create({ name: "Ada", pin: hashPin("1234") })],
        "nameMember owner": [OWNER, { rowId: owner.id, isNew: false, patch: { name: "Grace" } }],
    };
};
