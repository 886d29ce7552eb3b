export default {
    422: {
        unknownOperation: "The server does not know this action. It may need an update.",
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
