import { releaseCounter } from "../Api/counter/counter";
import { hasLastPassword, isLastPassword } from "./lastPassword";
import { isFileOf, isKnownAs, isLockedFor, noteFile, useSession } from "./session";
import { storageOf } from "./shopFiles";

// A shop on this device follows its user to another server in two ways: they chose that server while
// the shop was open, or they give the password that they last used here.

const shopsWhere = test =>
    Object.entries(useSession.getState().files).filter(([, file]) => test(file));

/** The next sign-in with this user's email at `serverUrl` gets their shops. */
export const sendShopsTo = async serverUrl => {
    const { user } = useSession.getState();
    for (const [name] of shopsWhere(file => isFileOf(user, file)))
        await noteFile(name, { movingTo: serverUrl });
};

/** Gives someone who has just signed in their shops. That is also how a forgotten PIN is reset. */
export const receiveShops = async user => {
    const { serverUrl } = useSession.getState();
    const hasArrived = file => file.movingTo === serverUrl && file.email === user.email;
    for (const [name, file] of shopsWhere(file => isFileOf(user, file) || hasArrived(file))) {
        await noteFile(name, {
            movingTo: null,
            ...(!isKnownAs(user, file) && { heir: user.proof }),
        });
        await releaseCounter(storageOf(name));
    }
};

/** Gives `user` each shop that they left on another server, if this is its password. */
export const unlockShops = async (user, password) => {
    for (const [name, file] of shopsWhere(file => isLockedFor(user, file))) {
        if (await isLastPassword(file, password)) await noteFile(name, { heir: user.proof });
    }
    await receiveShops(user);
};

/** Whether a shop that may hold more than its server would open on no other, once its user signs out. */
export const needsPassword = async () => {
    const { user, shop, status, handedOver } = useSession.getState();
    if (handedOver) return false;
    const isAtRisk = file => file.waiting > 0 || (shop && status.lastError);
    const atRisk = shopsWhere(file => isFileOf(user, file) && !file.removed && isAtRisk(file));
    return (await Promise.all(atRisk.map(([, file]) => hasLastPassword(file)))).includes(false);
};
