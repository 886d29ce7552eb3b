import * as v from "valibot";
import { CURRENCIES } from "../currencies.js";
import { addDays, isTimeZone } from "../dates.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import { saving } from "../records/saving.js";
import { insist } from "../Refusal.js";

export const optionName = f.requiredText(40);

/** The entries that an edit changes: see records/namedLists.js. */
const named = id =>
    f.list(
        v.strictObject({ id, name: v.optional(optionName), archived: v.optional(v.boolean()) }),
        LIMITS.namedOptions,
    );

export const businessFields = {
    name: f.name,
    currency: v.picklist(CURRENCIES, "badCurrency"),
    taxRate: f.rate,
    country: v.pipe(v.string("badCountry"), v.regex(/^[A-Z]{2}$/, "badCountry")),
    timeZone: v.pipe(v.string("badTimeZone"), v.check(isTimeZone, "badTimeZone")),
    pricesIncludeTax: v.boolean(),
    cashiersKeepBook: v.boolean(),
    address: f.longText,
    phone: f.shortText,
    taxNumber: f.shortText,
    receiptFooter: f.longText,
    howToPay: f.longText,
    priceLevels: named(f.id),
    methods: named(f.method),
    hiddenMethods: f.list(v.picklist(["card", "transfer"]), 2),
    /** The step to which a sale's total is rounded, in minor units. */
    roundTo: v.nullable(f.positiveAmount),
    /** The last day of the closed books. */
    closedThrough: v.nullable(f.date),
    /** What cashiers and staff may not do. `mostDiscount` is in thousandths of a percent. */
    cashierLimits: v.strictObject({
        fixedPrices: f.flag,
        mostDiscount: v.optional(f.rate),
        keepCreditLimits: f.flag,
        noExpiredStock: f.flag,
    }),
};

export const newBusiness = v.strictObject({
    name: businessFields.name,
    currency: businessFields.currency,
    taxRate: businessFields.taxRate,
    country: businessFields.country,
    timeZone: businessFields.timeZone,
    pricesIncludeTax: v.optional(v.boolean(), false),
    locationName: f.name,
    /** A request that is repeated with the same id makes one business. */
    requestId: v.optional(f.id),
});

const defaults = { plan: "free", pricesIncludeTax: false, cashiersKeepBook: false };

const saveBusiness = saving({
    kind: "business",
    fields: businessFields,
    defaults,
    required: [],
    needs: "manageBusiness",
    // Books that a fast clock closed into the future would stop every till.
    heard: ({ patch, ...payload }) => ({
        ...payload,
        patch:
            patch.closedThrough >= payload.date
                ? { ...patch, closedThrough: addDays(payload.date, -1) }
                : patch,
    }),
    async check(world, next, current) {
        insist(current, "forbidden");
        if (next.currency === current.currency) return;
        insist(!(await world.hasAmounts()), "currencyFixed", {}, "currency");
    },
});

export default {
    kind: "business",
    defaults,
    operations: { saveBusiness },
    cashierFields: [
        ...["name", "currency", "taxRate", "country", "timeZone", "pricesIncludeTax", "plan"],
        ...["cashiersKeepBook", "address", "phone", "taxNumber", "receiptFooter", "howToPay"],
        ...["priceLevels", "methods", "hiddenMethods", "roundTo", "closedThrough", "cashierLimits"],
        ...["ownerId", "deletionRequestedAt"],
    ],
};
