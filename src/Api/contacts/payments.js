import { billsInReach } from "../../Database/contacts/bills.js";
import { findDocument } from "../../Database/documents.js";
import { oldestFirst, sharesOf } from "../../Rules/contacts/bills.js";
import { dueDate, usualDirection } from "../../Rules/contacts/ledger.js";
import { reversalId } from "../../Rules/ids.js";
import { LIMITS } from "../../Rules/limits.js";
import { insist } from "../../Rules/Refusal.js";
import { act, needHistory } from "../act.js";
import { accountOn } from "./balances.js";
import { readAccount } from "./contacts.js";

const partyOf = account => ({
    contactId: account.id,
    contactName: account.name,
    party: account.kind,
});

/**
 * The bills that a credit goes to, in their order: those ticked, then the oldest of the others. One
 * with an earlier date goes on to what was open on that day and has been settled or written off since.
 */
const billsFor = async (shop, tx, account, { amount, billIds = [], date }) => {
    // Until the history has arrived, nobody can say which bills are the oldest.
    const open = await billsInReach(tx, account.id, shop.historyReady ? amount : 0, billIds);
    const ticked = new Set(billIds);
    const first = open.filter(bill => ticked.has(bill.id));
    const bills = [...first, ...open.filter(bill => !ticked.has(bill.id))];
    if (!(date < shop.today())) return bills;

    needHistory(shop);
    insist(
        first.every(bill => bill.date <= date),
        "beforeBill",
        {},
        "date",
    );
    const openNow = new Map(open.map(bill => [bill.id, bill.open]));
    const settledSince = (await accountOn(tx, account.id, date)).bills.map(bill => ({
        ...bill,
        open: Math.max(0, bill.open - (openNow.get(bill.id) ?? 0)),
    }));
    return [...bills.filter(bill => bill.date <= date), ...settledSince];
};

/** A credit's `stamp`, which is not before any bill that it reaches, and its `shares` of those bills. */
const crediting = async (shop, { tx, stampOn }, account, input) => {
    const amount = Math.max(0, input.amount ?? 0);
    const bills = await billsFor(shop, tx, account, { ...input, amount });
    const reached = sharesOf(bills, amount).map(share => share.bill);
    const stamp = await stampOn(input.date, { after: reached.sort(oldestFirst).at(-1) });
    // A bill from a clock that ran far ahead is not followed, and so is not reached.
    const earlier = bills.filter(bill => oldestFirst(bill, stamp) < 0);
    return { stamp, shares: sharesOf(earlier, amount) };
};

const recorded = ({ bill, amount }) => ({ id: bill.id, contactId: bill.contactId, amount });

/** The stamp of a payment or note with its shares if it `lowers` the balance, or else its due date. */
const placed = async (shop, tools, account, input, lowers) => {
    if (lowers) {
        const { stamp, shares } = await crediting(shop, tools, account, input);
        // Money is never refused for reaching too many bills. The rest settles the oldest, unnamed.
        return { ...stamp, settles: shares.slice(0, LIMITS.billsPerEntry).map(recorded) };
    }
    const stamp = await tools.stampOn(input.date);
    return { ...stamp, settles: [], due: account ? dueDate(stamp.date, account) : undefined };
};

/** What the receipt calls the previous balance: that of the payment's own day. */
const balanceBefore = async (shop, tx, account, { date, enteredAt }) => {
    if (!shop.historyReady) return undefined;
    return (enteredAt ? await accountOn(tx, account.id, date) : account).balance;
};

/**
 * Money in or out, with or without a contact. It settles `billIds`, and then the oldest bills. What is
 * beyond them recovers write-offs, unless it is an `advance`. `direction` defaults to the one that
 * lowers the contact's balance, and `date` to today.
 */
export const recordPayment = (shop, input) =>
    act(
        shop,
        "payment",
        async tools => {
            const { tx, number } = tools;
            const { locationId, amount, method = "cash", reference } = input;
            const account = input.contactId && (await readAccount(tx, input.contactId));
            const direction = input.direction ?? (account && usualDirection(account.kind));
            const lowers = account && direction === usualDirection(account.kind);
            const place = await placed(shop, tools, account, input, lowers);
            const isAdvance = lowers && (input.advance || !shop.historyReady);
            return {
                ...place,
                ...{ number: number("P"), locationId, direction, amount, method, reference },
                ...(account && {
                    ...partyOf(account),
                    balanceBefore: await balanceBefore(shop, tx, account, place),
                    advance: isAdvance || undefined,
                }),
            };
        },
        input.id,
    );

/** A charge, or with an `amount` below zero a credit note, which settles bills as a payment does. */
export const addNote = (shop, input) =>
    act(
        shop,
        "note",
        async tools => {
            const { locationId, amount, reason } = input;
            const account = await readAccount(tools.tx, input.contactId);
            return {
                ...(await placed(shop, tools, account, { ...input, amount: -amount }, amount < 0)),
                ...{ number: tools.number("N"), locationId, amount, reason },
                ...partyOf(account),
            };
        },
        input.id,
    );

/** Gives up on `amount` of what is owed: `billIds`, and then the oldest bills. */
export const writeOff = (shop, { id, contactId, locationId, amount, reason, billIds }) =>
    act(
        shop,
        "writeOff",
        async tools => {
            needHistory(shop);
            const account = await readAccount(tools.tx, contactId);
            const { stamp, shares } = await crediting(shop, tools, account, { amount, billIds });
            return {
                ...stamp,
                ...{ number: tools.number("W"), locationId, amount, reason },
                ...partyOf(account),
                settles: shares.map(share => ({ ...recorded(share), claimed: share.bill.claimed })),
            };
        },
        id,
    );

/**
 * Voids a sale, or reverses any other document that allows it. A payment, write-off or note is undone
 * from today on, as a bounced cheque is, unless it was a `mistake`. Goods always leave their own day.
 * A double tap acts once. A later try is refused, so that nobody is told to hand money back again.
 */
export const reverse = async (shop, { targetId, reason, mistake }) => {
    const id = reversalId(targetId);
    const done = await findDocument(shop.db, id);
    insist(!done, done?.kind === "void" ? "saleVoided" : "alreadyReversed");
    return act(
        shop,
        "reverse",
        async ({ tx, stamp }) => {
            needHistory(shop);
            const target = await findDocument(tx, targetId);
            insist(target, "notFound");
            return { ...stamp(target), targetId, reason, mistake: mistake || undefined };
        },
        id,
    );
};
