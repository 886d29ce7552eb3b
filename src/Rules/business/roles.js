export const ROLES = ["owner", "manager", "cashier", "accountant"];

const OWNER = ["owner"];
const MANAGERS = ["owner", "manager"];
const OFFICE = ["owner", "manager", "accountant"];

const HOLDERS = {
    sell: ["owner", "manager", "cashier"],
    refund: MANAGERS,
    passLimits: MANAGERS,
    manageProducts: MANAGERS,
    manageStock: MANAGERS,
    addCustomers: MANAGERS,
    takePayments: OFFICE,
    editContacts: MANAGERS,
    recordMoney: OFFICE,
    giveDates: OFFICE,
    seeAllSales: OFFICE,
    seeCosts: OFFICE,
    seeReports: OFFICE,
    seeSuppliers: OFFICE,
    seeActivity: OFFICE,
    manageBusiness: OWNER,
    /** Also to switch business and to sign out. Staff never have it. */
    useSettings: ROLES,
};

/** What cashiers gain when the owner turns on the business setting `cashiersKeepBook`. */
const BOOK_KEEPING = ["addCustomers", "takePayments"];

const holds = (role, permission, business) =>
    HOLDERS[permission].includes(role) ||
    (role === "cashier" &&
        business?.cashiersKeepBook === true &&
        BOOK_KEEPING.includes(permission));

const staffHold = (permission, business) =>
    permission !== "useSettings" && holds("cashier", permission, business);

/** A void is a reversal, and every reversal also needs the right to record money. */
const isLent = (permission, lent) =>
    permission === lent || (lent === "refund" && permission === "recordMoney");

/**
 * A device that its member has `handedOver` has a cashier's rights, and never more than that
 * member's. While the member approves one action, it also has the permission that is `lent`.
 */
export const can = ({ role, handedOver, lent }, permission, business) =>
    holds(role, permission, business) &&
    (!handedOver || isLent(permission, lent) || staffHold(permission, business));

export const reaches = (member, locationId) =>
    member.role === "owner" || member.locationIds.includes(locationId);

/** Two members with the same scope are sent the same records. */
export const scopeOf = member =>
    member.role === "owner" ? "owner" : [member.role, ...[...member.locationIds].sort()].join();
