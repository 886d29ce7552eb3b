import { findDocument } from "../../Database/documents.js";
import { sum } from "../../Rules/arithmetic.js";
import { reversalId } from "../../Rules/ids.js";
import { dueDate, spreadOver, usualDirection } from "../../Rules/contacts/ledger.js";
import { insist } from "../../Rules/Refusal.js";
import { act, needHistory } from "../act.js";
import { readAccount } from "./contacts.js";
import { billsOf } from "./ledger.js";

/** The bills that an amount reaches, and a stamp that is not before any of them. */
const settling = (bills, amount, stamp) => {
    const settles = spreadOver(bills, amount).filter(share => share.amount > 0);
    const reached = bills.slice(0, settles.length);
    const at = reached.reduce((latest, bill) => Math.max(latest, bill.at), 0);
    return {
        settles,
        earliest: reached.at(-1)?.date ?? "",
        ...stamp({ at, date: reached.at(-1)?.date ?? "" }),
    };
};

/**
 * Money in or out, with or without a contact. It settles `billIds`, or else the oldest bills.
 * `direction` defaults to the one that lowers the contact's balance, and `date` to today.
 */
export const recordPayment = (shop, input) =>
    act(
        shop,
        "payment",
        async ({ tx, stamp, number }) => {
            const { locationId, amount, method = "cash", reference, billIds = [] } = input;
            const account = input.contactId && (await readAccount(tx, input.contactId));
            const direction = input.direction ?? (account && usualDirection(account.kind));
            const lowers = account && direction === usualDirection(account.kind);
            const ticked = new Set(lowers ? billIds : []);
            const bills = ticked.size > 0 ? await billsOf(tx, account.id) : [];
            const named = bills.filter(bill => ticked.has(bill.id));
            const { earliest, ...settled } = settling(named, amount ?? 0, stamp);
            const date = input.date ?? settled.date;
            insist(date <= settled.date, "futureDate", {}, "date");
            insist(date >= earliest, "beforeBill", {}, "date");
            return {
                ...settled,
                ...{ date, number: number("P"), locationId, direction, amount, method, reference },
                ...(account && {
                    contactId: account.id,
                    contactName: account.name,
                    party: account.kind,
                    due: lowers ? undefined : dueDate(date, account),
                    balanceBefore: shop.historyReady ? account.balance : undefined,
                }),
            };
        },
        input.id,
    );

/** Gives up on `amount` of what is owed: the oldest bills, or `billIds`. */
export const writeOff = (shop, { id, contactId, locationId, amount, reason, billIds }) =>
    act(
        shop,
        "writeOff",
        async ({ tx, stamp, number }) => {
            needHistory(shop);
            const account = await readAccount(tx, contactId);
            const open = await billsOf(tx, account.id);
            const bills = billIds?.length ? open.filter(bill => billIds.includes(bill.id)) : open;
            insist(!(amount > sum(bills, bill => bill.open)), "writeOffTooLarge", {}, "amount");
            const { earliest: _, ...settled } = settling(bills, amount ?? 0, stamp);
            return {
                ...settled,
                ...{ number: number("W"), locationId, amount, reason },
                ...{ contactId: account.id, contactName: account.name, party: account.kind },
            };
        },
        id,
    );

/** Voids a sale, or reverses a payment, a write-off, a delivery or a return to a supplier. */
export const reverse = (shop, { targetId, reason }) =>
    act(
        shop,
        "reverse",
        async ({ tx, stamp }) => {
            needHistory(shop);
            const target = await findDocument(tx, targetId);
            insist(target, "notFound");
            return { ...stamp(target), targetId, reason };
        },
        reversalId(targetId),
    );
