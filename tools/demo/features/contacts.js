import { getAccount } from "../../../src/Api/contacts/contacts.js";
import { recordPayment } from "../../../src/Api/contacts/payments.js";

export const morning = async ({ owner, customers, branches, chance }, { day }) => {
    for (const { id, paysEvery } of customers) {
        if (!paysEvery || day === 0 || day % paysEvery !== 0) continue;
        const { balance } = await getAccount(owner, id);
        const amount = chance.oneIn(2) ? balance : Math.floor((balance * 0.7) / 500) * 500;
        if (amount <= 0) continue;
        const { locationId } = chance.pick(branches);
        const method = chance.pick(["cash", "cash", "transfer"]);
        await recordPayment(owner, { contactId: id, locationId, amount, method });
    }
};
