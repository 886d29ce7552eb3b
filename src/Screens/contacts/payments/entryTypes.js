import { addNote, recordPayment, writeOff } from "../../../Api/contacts/payments";
import { usualDirection } from "../../../Rules/contacts/ledger";

const OPPOSITE = { in: "out", out: "in" };

/**
 * What can be entered on an account. `sign` is the way in which it moves the balance, `inFull` says that
 * the amount starts as whatever settles the account, and `words` are the keys of its tab and its hint.
 */
export const ENTRY_TYPES = {
    pay: {
        ...{ sign: -1, inFull: true, isMoney: true, isDated: true },
        words: kind => [`${kind}.pay`],
        save: recordPayment,
    },
    refund: {
        ...{ sign: 1, inFull: true, isMoney: true, isDated: true },
        words: kind => [`${kind}.refund`, `${kind}.refundHint`],
        save: (shop, entry, kind) =>
            recordPayment(shop, { ...entry, direction: OPPOSITE[usualDirection(kind)] }),
    },
    charge: {
        ...{ sign: 1, isDated: true, needsReason: true },
        words: kind => ["entries.charge", `${kind}.chargeHint`],
        save: addNote,
    },
    credit: {
        ...{ sign: -1, isDated: true, needsReason: true },
        words: kind => ["entries.credit", `${kind}.creditHint`],
        save: (shop, entry) => addNote(shop, { ...entry, amount: -entry.amount }),
    },
    writeOff: {
        ...{ sign: -1, inFull: true },
        words: () => ["payment.writeOff", "payment.writeOffHint"],
        save: writeOff,
    },
};
