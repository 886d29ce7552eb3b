export const ROLES = ["owner", "manager", "cashier", "accountant"];

const OWNER = ["owner"];
const MANAGERS = ["owner", "manager"];
const OFFICE = ["owner", "manager", "accountant"];

const HOLDERS = {
    sell: ["owner", "manager", "cashier"],
    refund: MANAGERS,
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
};

/** What cashiers gain when the owner turns on the business setting `cashiersKeepBook`. */
const BOOK_KEEPING = ["addCustomers", "takePayments"];

export const can = (member, permission, business) =>
    HOLDERS[permission].includes(member.role) ||
    (member.role === "cashier" &&
        business?.cashiersKeepBook === true &&
        BOOK_KEEPING.includes(permission));

export const reaches = (member, locationId) =>
    member.role === "owner" || member.locationIds.includes(locationId);

/** Two members with the same scope are sent the same records. */
export const scopeOf = member =>
    member.role === "owner" ? "owner" : [member.role, ...[...member.locationIds].sort()].join();
