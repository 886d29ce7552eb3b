export default {
    sync: {
        title: "Sync",
        synced: "Everything is synced",
        failing: "Not synced",
        offline: "No connection",
        pending_one: "{{count}} item to send",
        pending_other: "{{count}} items to send",
        refused_one: "{{count}} item was refused",
        refused_other: "{{count}} items were refused",
        last: "Last synced {{when}}",
        never: "Not synced yet",
        now: "Sync now",
        retryAll: "Try all again",
        refusedHint: "A refused item counts only on this device until you fix or discard it.",
        empty: "Nothing waiting",
        emptyHint: "Work done with no connection waits here, and is sent by itself.",
        states: { pending: "Pending", waiting: "Waiting", refused: "Refused" },
        attempts_one: "Tried once",
        attempts_other: "Tried {{count}} times",
        lastError: "Last try: {{error}}",
        unnamed: "A change made on this device",
        fix: "Fix",
        discard: {
            action: "Discard",
            title: "Discard this for good?",
            message:
                "“{{what}}” is removed from this device, with its effect on stock, cash and balances. It never reaches the books.",
        },
        archive: {
            action: "Save as archived",
            title: "Save it as archived?",
            message:
                "It leaves your lists, and the records that use it are kept. You can restore it later.",
            codes: "A SKU or barcode that another product has is given up.",
        },
        payOut: {
            action: "Book as a payment out",
            title: "Book {{amount}} as a payment out?",
            message:
                "This void or return is withdrawn and its goods are not restocked. The money handed back is recorded, so that your cash adds up.",
            owed: "{{name}} will owe it.",
        },
    },
};
