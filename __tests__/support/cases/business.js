import { OWNER, create } from "../items.js";
import { newId } from "../../../src/Rules/ids.js";

export default ({ shop }) => ({
    saveLocation: [OWNER, create({ name: newId() })],
    saveBusiness: [
        OWNER,
        { rowId: shop.businessId, isNew: false, patch: { receiptFooter: "Thanks" } },
    ],
});
