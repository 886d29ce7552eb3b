import moment from "moment-timezone";
import { ROLES } from "../../src/Rules/business/roles.js";
import FEATURES from "./features/index.js";
import { openBusiness } from "../team.js";
import { BRANCH, MAIN } from "./catalogue.js";
import { seededChance } from "../chance.js";
import { setUp } from "./setUp.js";
import { serve } from "./till.js";

const DAYS = 88;

export const DEMO_ACCOUNTS = ROLES.map(role => ({
    role,
    email: `${role}@demo.example`,
    password: "demo-shop-password",
}));

/** Opening hours, moved earlier for today so that nothing is dated after now. */
const hoursOf = (timeZone, now, daysAgo) => {
    const day = moment.tz(now, timeZone).subtract(daysAgo, "days").startOf("day");
    const closes = Math.min(+day.clone().hour(19), Math.max(+day, now - 60_000));
    return { opens: Math.max(+day, +moment(closes).subtract(11, "hours")), closes };
};

/** Fills a running server with a made-up shop that has traded for three months, up to today. */
export const seedDemo = async server => {
    const started = Date.now();
    let now = started;
    const timeZone = moment.tz.guess() ?? "UTC";
    const team = await openBusiness(server.url, {
        clock: () => now,
        credentialsOf(role) {
            const { email, password } = DEMO_ACCOUNTS.find(account => account.role === role);
            return { email, password };
        },
        business: {
            name: "Maple Corner Store",
            taxRate: 7000,
            timeZone,
            locations: [MAIN, BRANCH],
        },
    });
    try {
        const { owner } = team;
        const manager = await team.addMember("manager");
        const cashier = await team.addMember("cashier", [MAIN]);
        const accountant = await team.addMember("accountant");
        const branch = (name, shoppers, sellers) => ({
            ...{ locationId: team.locationId(name), shoppers, sellers, stock: new Map() },
        });
        const branches = [branch(MAIN, 9, [cashier, owner, cashier]), branch(BRANCH, 6, [manager])];
        const chance = seededChance("demo");

        now = hoursOf(timeZone, started, DAYS + 1).opens;
        const demo = {
            owner,
            manager,
            cashier,
            accountant,
            team,
            branches,
            chance,
            ...(await setUp(owner)),
        };
        for (const feature of FEATURES) await feature.setUp?.(demo);

        for (let day = 0; day <= DAYS; day++) {
            const { opens, closes } = hoursOf(timeZone, started, DAYS - day);
            now = opens;
            const when = { day, daysAgo: DAYS - day };
            if (day % 7 === 0) await team.syncAll();
            for (const feature of FEATURES) await feature.morning?.(demo, when);
            if (day % 7 === 0) await team.syncAll();
            for (const one of branches) {
                const shoppers = one.shoppers + chance.between(-3, 3);
                for (let n = 1; n <= shoppers; n++) {
                    now = opens + Math.floor(((closes - opens) * (n - 0.5)) / shoppers);
                    await serve(demo, one, one.sellers[n % one.sellers.length]);
                }
            }
            for (const feature of FEATURES) await feature.evening?.(demo, when);
        }
        await team.syncAll();
    } finally {
        await team.close();
    }
};
