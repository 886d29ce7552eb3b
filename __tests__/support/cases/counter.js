import { closeTill } from "../../../src/Api/counter/closing.js";
import { hashPin } from "../../../src/Rules/counter/pins.js";
import { MANAGERS, OWNER, SELLERS, create, reversing } from "../items.js";
import { allRows } from "../../../src/Database/rows.js";

export default async ({ shop, here }) => {
    const closed = await closeTill(shop, { locationId: here.locationId, counted: 0 });
    const owner = (await allRows(shop.db, "member")).find(row => row.userId === shop.userId);
    return {
        closeTill: [
            SELLERS,
            {
                ...{ ...here, since: 0, cashRecords: 0, floatBefore: 0, start: 0, floatPaid: 0 },
                ...{ flows: [], unticked: [], elsewhere: [], counted: 5, float: 0 },
                payOuts: [{ name: "Tea", amount: 5 }],
            },
        ],
        "reverse close": [MANAGERS, { ...reversing(closed), mistake: true }],
        saveStaff: [OWNER, create({ name: "Ada", pin: hashPin("1234") })],
        "nameMember owner": [OWNER, { rowId: owner.id, isNew: false, patch: { name: "Grace" } }],
    };
};
