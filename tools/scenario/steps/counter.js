import { closeTill, getClose } from "../../../src/Api/counter/closing.js";
import { pick } from "../parts.js";

export const actions = {
    close: ({ shop, locationId }, { counted, float, start, paidOut }) =>
        closeTill(shop, {
            ...{ locationId, counted, float, start },
            payOuts: paidOut ? [{ name: "Paid out", amount: paidOut }] : [],
        }),
};

export const reads = {
    close: async ({ shop, idOf }, step) =>
        pick(await getClose(shop, idOf(step.close)), ["expected", "difference"]),
};
