import { button, goTo, tap } from "../support/browser.js";

const OWNER = ["owner"];
const MANAGERS = [...OWNER, "manager"];
const OFFICE = [...MANAGERS, "accountant"];
const SELLERS = [...MANAGERS, "cashier"];
const READERS = ["cashier", "accountant"];
const EVERYONE = [...MANAGERS, ...READERS];

/** A button that opens a screen, and the stops that are made from there. */
const stop = (roles, name, screen, ...stops) => ({ roles, name, screen, stops });
const underMore = (...parts) => ({ ...stop(...parts), sheet: "More" });
/** A tab or a chip, which stays on its screen. */
const choice = (kind, name, screen, ...stops) => ({
    ...stop(EVERYONE, name, screen, ...stops),
    kind,
});

const REPORTS = ["Profit and loss", "Top products", "Slow movers", "Tax", "Branch comparison"];
const MOVES = ["Receive", "Adjust", "Transfer", "Convert"];

/** The crowded shop from each entry of its drawer, with the roles that are offered each control. */
const TOUR = [
    stop(
        SELLERS,
        "Sell",
        "Sell",
        stop(SELLERS, /Industrial/, "Sell", stop(SELLERS, /^Charge/, "Sell")),
    ),
    stop(
        EVERYONE,
        "Sales",
        "Sales",
        stop(EVERYONE, /Chukwuemeka/, "Receipt", stop(MANAGERS, /^Return/, "SaleReturn")),
    ),
    stop(
        EVERYONE,
        "Customers",
        "Contacts",
        underMore(MANAGERS, "Import from a file", "ContactImport"),
        underMore(MANAGERS, "Find duplicates", "Duplicates"),
        underMore(MANAGERS, "Whom to chase", "Ageing"),
        stop(READERS, "Whom to chase", "Ageing"),
        stop(
            EVERYONE,
            /^Chukwuemeka.*Owes you/,
            "Contact",
            stop(OFFICE, "Record payment", "Payment"),
            stop(MANAGERS, "Edit", "ContactEdit"),
            stop(MANAGERS, "Merge", "ContactMerge"),
            stop(EVERYONE, "History", "ContactHistory", choice("tab", "Usual", "ContactHistory")),
            stop(EVERYONE, "Statement", "Statement", stop(OFFICE, /^Payment /, "PaymentReceipt")),
        ),
    ),
    stop(OFFICE, "Suppliers", "Contacts", stop(OFFICE, /^West African/, "Contact")),
    stop(
        EVERYONE,
        "Products",
        "Products",
        stop(MANAGERS, "Categories", "Categories"),
        stop(MANAGERS, /Industrial/, "ProductEdit"),
    ),
    stop(
        EVERYONE,
        "Inventory",
        "Inventory",
        ...MOVES.map(move => stop(MANAGERS, new RegExp(`^${move}.*Industrial`), move)),
        stop(MANAGERS, "Stock count", "StockCount"),
        stop(MANAGERS, "Restock", "Restock"),
        stop(
            OFFICE,
            "Deliveries",
            "Deliveries",
            stop(
                OFFICE,
                /West African/,
                "Delivery",
                stop(MANAGERS, "Send goods back", "SupplierReturn"),
            ),
        ),
    ),
    stop(
        MANAGERS,
        "Purchase orders",
        "Orders",
        stop(MANAGERS, /West African/, "Order", stop(MANAGERS, "Edit order", "OrderEdit")),
    ),
    stop(
        OFFICE,
        "Money",
        "Money",
        stop(OFFICE, /Clearing/, "ExpenseEdit"),
        choice("tab", "Cash position", "Money"),
        choice("tab", "Payments", "Money", stop(OFFICE, "Record payment", "PaymentEntry")),
    ),
    stop(OFFICE, "Reports", "Reports", ...REPORTS.map(name => choice("radio", name, "Reports"))),
    stop(OFFICE, "Activity", "Activity"),
    stop(OWNER, "Team", "Team", stop(OWNER, "Invite someone", "MemberEdit")),
    stop(
        EVERYONE,
        "Settings",
        "Settings",
        stop(OWNER, /^Business details/, "BusinessDetails"),
        stop(OWNER, /^Locations/, "Locations"),
        stop(OWNER, /^Plan/, "Plan"),
        stop(OWNER, /^Delete business/, "DeleteBusiness"),
        stop(EVERYONE, "Sync status", "SyncStatus"),
    ),
];

/**
 * From Home, opens every screen of the role and calls `inspect(screen)`, which must wait for it.
 * Fails if the role is offered a control that belongs to another.
 */
export const tour = async (page, role, inspect) => {
    const ownOf = async (scope, stops) => {
        const offered = [];
        for (const { name, sheet } of stops.filter(({ roles }) => !roles.includes(role)))
            if (await button(scope, sheet ?? name).count()) offered.push(name);
        expect({ role, offered }).toEqual({ role, offered: [] });
        return stops.filter(({ roles }) => roles.includes(role));
    };
    const explore = async ({ screen, stops }) => {
        await inspect(screen);
        for (const next of await ownOf(page, stops)) {
            const { sheet, kind, name } = next;
            if (sheet) await tap(page, sheet);
            const control = kind ? page.getByRole(kind, { name, exact: true }) : button(page, name);
            await control.first().click();
            await explore(next);
            if (next.screen !== screen) await tap(page, "Back");
        }
    };

    await inspect("Home");
    const menu = page.getByRole("navigation");
    await tap(page, "Open menu");
    await button(menu, "Home").waitFor();
    const entries = await ownOf(menu, TOUR);
    await tap(menu, "Home");
    for (const entry of entries) {
        await goTo(page, entry.name);
        await explore(entry);
        if (await page.getByRole("dialog").count()) await tap(page, "Close");
        await tap(page, "Back");
    }
};
