export default {
    409: {
        staleCursor: "The server's data or your access has changed. Sync again.",
        handedIn: "This device has already handed in its work.",
        businessKnown: "This server already has this shop, or it was deleted here.",
    },
    422: {
        unknownOperation: "The server does not know this action. It may need an update.",
        badMoveCode: "That code is wrong, used or expired. Ask the server's operator for another.",
        acceptEarlier: "This refers to an earlier item. Accept that first, or reject both.",
        notWhole: "This device does not hold the whole shop yet.",
        offline: "No connection",
        serverFault: "The server could not answer. Try again in a moment.",
        newerData: "This shop's data was saved by a newer version of the app. Update the app.",
        stillLoading: "Past records are still loading. Try again when the first sync has finished.",
        waiting: "This is waiting for an earlier record to reach the server.",
        inUse: "Other records use {{name}}, so it cannot be discarded. Fix it, or save it as archived.",
        hasDependents: "A void, return or write-off refers to this. Discard that first.",
        notFlagged: "This item is already on its way to the server.",
        tooManyRecords: "This touches too many records at once. Do it in smaller parts.",
    },
    426: {
        appOutdated:
            "Update this app to sync again. You can keep selling, and your work is sent afterwards.",
        serverOutdated:
            "The server needs an update before this can sync. You can keep selling, and your work is sent afterwards.",
    },
};
