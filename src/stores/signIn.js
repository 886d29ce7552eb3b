import * as api from "../Api/signIn/users";
import { repeatDeletions } from "../Api/sync/newServer";
import i18next from "../Config/i18n";
import { gzip } from "../Device/gzip";
import { readSecret, removeSecret, writeSecret } from "../Device/keystore";
import { insist } from "../Rules/Refusal";
import { createClient } from "../Sync/client";
import { closeCurrentShop, handIn, inTurn, openCurrentShop } from "./currentShop";
import { needsPassword, receiveShops, sendShopsTo, unlockShops } from "./following";
import { isLastPassword, keepPassword } from "./lastPassword";
import { cleanServerUrl, dropLink, recallInvite } from "./links";
import { askPassword, confirm } from "./messages";
import { isFileOf, isLockedFor, noteFile, remember, useSession } from "./session";
import { wipeBusinesses } from "./shopFiles";

const session = useSession.getState;

export const tokens = {
    read: async () => JSON.parse(await readSecret("tokens")),
    write: pair => (pair ? writeSecret("tokens", JSON.stringify(pair)) : removeSecret("tokens")),
};

const NO_TOKENS = { read: async () => null, write: async () => {} };

const NO_BUSINESS = { businessId: null, locationId: null, account: null };

/** Closes the shop. Its database and outbox stay, unless the business was deleted. */
const leave = (changes, { deletedIds = [] } = {}) =>
    inTurn(async () => {
        const { shop, fileName, locationId } = session();
        const deleted = deletedIds.includes(session().businessId);
        const toWipe = [...new Set([...session().deletedIds, ...deletedIds])];
        await Promise.all([
            closeCurrentShop(),
            // The working location stays with the shop, as its open cart does.
            shop && noteFile(fileName, { locationId }),
            remember({
                ...NO_BUSINESS,
                ...changes,
                deletedIds: toWipe,
                ...(deleted && { notice: "deleted" }),
            }),
        ]);
        await wipeBusinesses();
    });

/** Finishes a wipe that was cut short. Should it fail again, the next start tries once more. */
export const resumeWiping = () => inTurn(() => wipeBusinesses()).catch(() => {});

/** Hands in each shop from which this user was removed. Whatever fails is tried at the next chance. */
export const handInRemoved = () =>
    inTurn(async () => {
        const { user, files, shop, fileName } = session();
        for (const [name, file] of Object.entries(files)) {
            if (user && file.removed && isFileOf(user, file) && !(shop && name === fileName))
                await handIn(name);
        }
    }).catch(() => {});

export const connect = serverUrl => {
    // Not awaited: closing the shop waits for the very request that was refused.
    const onSignedOut = ({ deletedBusinessIds } = {}) => {
        leave(
            { user: null, notice: session().notice ?? "expired" },
            { deletedIds: deletedBusinessIds },
        );
    };
    return remember({ serverUrl, client: createClient({ serverUrl, tokens, gzip, onSignedOut }) });
};

/** The address is kept only once a server has answered there. An open shop follows its user there. */
export const changeServer = async text => {
    const serverUrl = cleanServerUrl(text);
    const health = await api.checkServer(createClient({ serverUrl, tokens: NO_TOKENS }));
    insist(health?.ok === true, "badServerUrl");
    const { shop } = session();
    if (shop) await sendShopsTo(serverUrl);
    // Welcome shows as soon as the shop closes, and must not ask the old server.
    const leaving = shop && endSession("moving");
    await Promise.all([leaving, connect(serverUrl)]);
    await remember({ demo: health.demo });
};

/** Learns whether the server is a demo. Without an answer, the last one stands. */
export const greetServer = () =>
    api.checkServer(session().client).then(
        ({ demo }) => remember({ demo: demo ?? null }),
        () => {},
    );

export const openBusiness = id =>
    inTurn(async () => {
        useSession.setState({ notice: null });
        await openCurrentShop(id);
    });

export const switchBusiness = () =>
    session().handedOver ? confirmSignOut() : leave({ notice: null });

export const refreshAccount = async () => {
    const account = await api.loadAccount(session().client);
    if (account.user.id !== session().user?.id) return account;
    if (await repeatDeletions(session().client, account, session().deletedIds)) {
        await endSession("deleted");
        return account;
    }
    const { deletedBusinessIds } = account;
    if (deletedBusinessIds.includes(session().businessId))
        await leave({}, { deletedIds: deletedBusinessIds });
    else await inTurn(() => wipeBusinesses(deletedBusinessIds));
    await remember({ account, user: account.user });
    return account;
};

/** `signIn(client)` is any way of signing in. With one business and no invite, that business opens. */
const enter = async (signIn, changes) => {
    const { client } = session();
    const user = await signIn(client);
    await receiveShops(user);
    // Should this fail, the list of businesses asks again and says why.
    const account = await api.loadAccount(client).catch(() => null);
    if (account && (await repeatDeletions(client, account, session().deletedIds)))
        return endSession("deleted");
    await inTurn(() => wipeBusinesses(account?.deletedBusinessIds ?? []));
    const hasLocked = Object.values(session().files).some(file => isLockedFor(user, file));
    const only =
        account?.businesses.length === 1 && account.invites.length === 0 && !hasLocked
            ? account.businesses[0].id
            : null;
    await remember({
        ...NO_BUSINESS,
        user,
        account,
        businessId: only,
        notice: null,
        handedOver: false,
        ...changes,
    });
    if (only) await openBusiness(only);
    handInRemoved();
};

/** `signIn(client, credentials)` signs in or registers. */
export const enterByPassword = (signIn, credentials) =>
    enter(async client => {
        const user = await signIn(client, credentials);
        await keepPassword(user, credentials.password);
        await unlockShops(user, credentials.password);
        return user;
    });

export const changePassword = async passwords => {
    const { client, user } = session();
    await api.changePassword(client, passwords);
    await keepPassword(user, passwords.password);
    await remember({ offerPassword: false, user: { ...user, hasPassword: true } });
};

/** Opens, on this server, a shop that its user left on another. */
export const bringShopAlong = async (file, password) => {
    insist(await isLastPassword(file, password), "notLastPassword", {}, "password");
    await unlockShops(session().user, password);
    await openBusiness(file.businessId);
};

/** The open shop closes first, so that its outbox is never sent in another user's name. */
export const enterByLink = async token => {
    const { businessId, user: before, handedOver, serverUrl } = session();
    await inTurn(closeCurrentShop);
    try {
        await enter(
            async client => {
                await remember({ businessId: null });
                const user = await api.verifyMagicLink(client, token);
                // The link may be from a server that has replaced the one which they were signed in to.
                if (user.email === before?.email && !handedOver) await sendShopsTo(serverUrl);
                return user;
            },
            { link: await recallInvite(), offerPassword: true },
        );
        // Someone who has only proven the address that they were signed in with knows their password.
        const { user } = session();
        if (user.id === before?.id && !before.emailVerified && user.hasPassword) {
            useSession.setState({ offerPassword: false });
        }
    } catch (error) {
        if (businessId) await openBusiness(businessId);
        throw error;
    }
};

/** `join(client)` creates a business or accepts an invite, and resolves to the business's id. */
export const joinBusiness = async join => {
    const businessId = await join(session().client);
    await remember({ businessId });
    await dropLink();
    await openBusiness(businessId);
    refreshAccount().catch(() => {});
};

// The tokens go at once. Closing can outlast the next sign-in, whose tokens must stay.
const endSession = (notice, options) =>
    Promise.all([
        api.signOut(session().client),
        leave({ user: null, offerPassword: false, notice }, options),
    ]);

/** Wipes the open business from this device and returns to Welcome. */
export const leaveDeletedBusiness = () =>
    endSession("deleted", { deletedIds: [session().businessId] });

export const leaveAfterRemoval = async () => {
    await leave({ notice: "removed" });
    await handInRemoved();
    if (session().handedOver) await endSession("removed");
};

export const signOut = () => endSession(null);

export const confirmSignOut = async () => {
    const { t } = i18next;
    const { shop, status, user } = session();
    const count = shop ? status.pending + status.refused : 0;
    const message = count ? t("signOutDialog.pending", { count }) : t("signOutDialog.message");
    const question = {
        title: t("signOutDialog.title"),
        message,
        confirmLabel: t("signOut"),
        danger: true,
    };
    if (await needsPassword()) {
        const password = await askPassword({
            ...question,
            message: `${message} ${t("signOutDialog.whyPassword")}`,
            label: t("signOutDialog.password"),
        });
        if (!password) return;
        await keepPassword(user, password);
    } else if (!(await confirm(question))) return;
    await signOut();
};
