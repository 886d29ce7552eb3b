import { closeTill } from "../../../src/Api/counter/closing.js";
import { nameMember, saveStaff } from "../../../src/Api/counter/staff.js";
import { readTillPeriod } from "../../../src/Database/counter/tillPeriod.js";
import { cashIn } from "../../../src/Rules/counter/close.js";

const NAMES = { owner: "Maya", manager: "Daniel", cashier: "Rosa", accountant: "Priya" };
const STAFF = { name: "Sam", pin: "1234" };
const CASHIERS_PIN = "0000";
const DAYS_CLOSED = 7;
const FLOAT = 5000;

export const setUp = async demo => {
    for (const [role, name] of Object.entries(NAMES)) {
        const shop = demo[role];
        await nameMember(shop, {
            id: shop.people.find(({ id }) => id === shop.userId).rowId,
            name,
        });
    }
    demo.staff = await saveStaff(demo.owner, STAFF);
    await demo.cashier.counter.setPin(CASHIERS_PIN);
};

/** Sam had the cashier's phone yesterday, and the till was short. */
export const morning = async ({ cashier: { counter }, staff }, { daysAgo }) => {
    if (daysAgo === 0) await counter.unlock({ pin: CASHIERS_PIN });
    if (daysAgo !== 1) return;
    await counter.lock();
    await counter.unlock({ staffId: staff.id, pin: STAFF.pin });
};

export const evening = async ({ cashier: shop }, { daysAgo }) => {
    if (daysAgo === 0 || daysAgo > DAYS_CLOSED) return;
    const { floatBefore, flows } = await readTillPeriod(shop.db, shop, {
        at: shop.now(),
        date: shop.today(),
    });
    const counted = Math.max(0, floatBefore + cashIn(flows) - (daysAgo === 1 ? 850 : 0));
    await closeTill(shop, {
        locationId: shop.locations[0].id,
        counted,
        float: Math.min(FLOAT, counted),
        payOuts: daysAgo === 1 ? [{ name: "Cleaning", amount: 600 }] : [],
    });
};
