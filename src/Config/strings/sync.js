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
        doubled_one: "{{count}} item needs your answer",
        doubled_other: "{{count}} items need your answer",
        last: "Last synced {{when}}",
        never: "Not synced yet",
        now: "Sync now",
        retryAll: "Try all again",
        refusedHint: "A refused item counts only on this device until you fix or discard it.",
        withOwner_one: "{{count}} item from this device counts once the owner has accepted it.",
        withOwner_other: "{{count}} items from this device count once the owner has accepted them.",
        wentBack:
            "This device's data had gone back to an earlier copy. All that it had sent comes back by itself. Check your last receipts for anything that had not been sent.",
        empty: "Nothing waiting",
        emptyHint: "Work done with no connection waits here, and is sent by itself.",
        states: {
            pending: "Pending",
            waiting: "Waiting",
            refused: "Refused",
            doubled: "Done twice",
        },
        attempts_one: "Tried once",
        attempts_other: "Tried {{count}} times",
        lastError: "Last try: {{error}}",
        unnamed: "A change made on this device",
        fix: "Fix",
        doneTwice: {
            told: "Another device did this first, so it counts once.",
            asked: "Another device did this first, so it counts once. Was {{amount}} handed back here too?",
            owed: "If so, {{name}} will owe it.",
            yes: "Yes, book it as paid out",
            no: "No, nothing was handed back",
        },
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
        difference: {
            action: "Book the difference",
            title: "Book the difference as payments?",
            message:
                "This correction is withdrawn. The money that was taken or handed back for it is recorded, so that your cash adds up.",
        },
    },
    badge: { doubled: "{{count}} to answer" },
    strips: {
        appOutdated: "Update this app to sync. Your work is saved on this device.",
        serverOutdated: "The server needs an update. Your work is saved on this device.",
        unknown: "The server does not know you in this shop. Your work is saved on this device.",
    },
    unknown: {
        title: "The server does not know this shop",
        title_member: "The server does not know you",
        text: "This device holds all of it. If the server is new, you can put the shop on it from here.",
        text_member:
            "It may be new, or restored from a backup. Ask the owner to invite you again. Keep selling: your work is sent afterwards.",
    },
    move: {
        title: "Put the shop on this server",
        code: "One-time code",
        hint: "Whoever runs {{server}} gets it with “shop-pos move-code”.",
        note: "Everything on this device is sent there. Afterwards, invite your team again from Team.",
        action: "Send the shop",
        started: "Sending the shop. Keep the app open until it says Synced.",
    },
    review: {
        title: "Review",
        notice_one: "{{count}} item waits for you to accept or reject it.",
        notice_other: "{{count}} items wait for you to accept or reject them.",
        hint: "These are in no total or balance until you accept them.",
        empty: "Nothing to review",
        emptyHint: "Money recorded by someone whose access had changed waits here for you.",
        unnamed: "A record that is not in the books",
        by: "By {{name}}",
        why: {
            access: "Access had changed",
            removed: "Removed from the team",
            currency: "Made in {{currency}}",
        },
        currency:
            "Nothing is converted: its figures would count as {{currency}}. If that is wrong, reject it and enter it again.",
        currency_amount:
            "Nothing is converted: it would count as {{amount}}. If that is wrong, reject it and enter it again.",
        clash: "Another device undid the same record first, so accepting this changes nothing.",
        clash_out:
            "Another device undid the same record first. If {{amount}} was handed back this time too, accept: it is booked as a payment out. If not, reject.",
        clash_in:
            "Another device undid the same record first. If {{amount}} was taken this time, accept: it is booked as a payment in. If not, reject.",
        accept: "Accept",
        accepted: "Accepted",
        acceptAll: "Accept all {{count}}",
        acceptAllTitle: "Accept all {{count}} items?",
        acceptAllMessage: "They enter the books on the days on which they were made.",
        reject: "Reject",
        rejected: "Rejected",
        rejectTitle: "Reject this for good?",
        rejectMessage: "“{{what}}” never enters the books. Activity keeps it, with your reason.",
    },
};
