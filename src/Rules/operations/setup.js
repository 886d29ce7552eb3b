import { codesOf } from "../codes.js";
import { FREE_LIMITS, isPro } from "../plans.js";
import * as records from "../records.js";
import { insist } from "../Refusal.js";
import * as p from "./parts.js";
import { receivedEdit } from "./purchasing.js";
import { allowing, saving } from "./saving.js";

const becomesActive = (next, current) => !next.archived && (!current || current.archived);

const checkRoom = async (world, kind, limit, code) => {
    if (!isPro(world.business)) insist((await world.activeCount(kind)) < limit, code, { limit });
};

export const saveProduct = saving({
    kind: "product",
    fields: records.productFields,
    required: ["name", "sku", "price"],
    allow: allowing("manageProducts"),
    async check(world, next, current) {
        for (const { field, key } of codesOf(next)) {
            if (current && next[field] === current[field]) continue;
            const owner = await world.codeOwner(key, next.id);
            insist(!owner, `${field}Taken`, { code: next[field], name: owner?.name }, field);
        }
        if (becomesActive(next, current)) {
            await checkRoom(world, "product", FREE_LIMITS.products, "productLimit");
        }
    },
});

export const saveCategory = saving({
    kind: "category",
    fields: records.namedFields,
    required: ["name"],
    allow: allowing("manageProducts"),
});

export const saveLocation = saving({
    kind: "location",
    fields: records.namedFields,
    required: ["name"],
    allow: allowing("manageBusiness"),
    async check(world, next, current) {
        if (becomesActive(next, current)) {
            await checkRoom(world, "location", FREE_LIMITS.locations, "locationLimit");
        } else if (current && becomesActive(current, next)) {
            insist((await world.activeCount("location")) > 1, "lastLocation");
        }
    },
});

export const saveBusiness = saving({
    kind: "business",
    fields: records.businessFields,
    required: [],
    allow: allowing("manageBusiness"),
    async check(world, next, current) {
        insist(current, "forbidden");
        if (next.currency === current.currency) return;
        insist(!(await world.hasAmounts()), "currencyFixed", {}, "currency");
    },
});

const checkLocations = async (world, next, current, options) => {
    if (current) p.permitReach(world, current.locationId);
    await p.permitAt(world, next.locationId, options);
};

export const saveOrder = saving({
    kind: "order",
    fields: records.orderFields,
    required: ["supplierId", "locationId", "lines", "number"],
    allow: allowing("manageStock"),
    async check(world, next, current) {
        await checkLocations(world, next, current);
        await p.checkParty(world, next.supplierId, "supplier");
    },
    async catchUp(world, order) {
        const lines = (await p.standing(world, order.id, "delivery")).flatMap(doc => doc.lines);
        return lines.length > 0 ? [receivedEdit(order, lines, 1, order.createdAt)] : [];
    },
});

export const saveExpense = saving({
    kind: "expense",
    fields: records.expenseFields,
    required: ["category", "amount", "date", "locationId"],
    allow: allowing("recordMoney"),
    check: (world, next, current) => checkLocations(world, next, current, { money: true }),
});
