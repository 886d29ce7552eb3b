import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { defaultServerUrl } from "../Device/defaultServer";
import { initialLink, onLink } from "../Device/links";
import {
    connect,
    greetServer,
    handInRemoved,
    leaveAfterRemoval,
    leaveDeletedBusiness,
    openBusiness,
    refreshAccount,
    resumeWiping,
    tokens,
} from "./signIn";
import { afterHome } from "./currentShop";
import { holdLink, readLink, recallInvite } from "./links";
import { refreshQueries } from "./queries";
import { recall, remember, useSession } from "./session";

const session = useSession.getState;

// By default NetInfo polls a Google address. The shop's own server is the only one that matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Holds a link for the screen that offers it. A device with no server yet takes the link's. */
export const takeLink = async text => {
    const link = readLink(text);
    if (!link) return false;
    if (!session().serverUrl && link.server) await connect(link.server);
    await holdLink(link);
    return true;
};

/** Picks up where the user left off, without waiting for the network. */
export const restoreSession = async () => {
    try {
        await recall();
        const serverUrl = session().serverUrl || defaultServerUrl();
        if (serverUrl) await connect(serverUrl);
        const [held, invite] = await Promise.all([tokens.read(), recallInvite()]);
        const { userId = session().user?.id } = held ?? {};
        // Tokens that were stored with no owner are the remembered user's. Another's are of no use.
        if (held && userId === session().user?.id) {
            if (!held.userId) await tokens.write({ ...held, userId });
        } else {
            await remember({ user: null, businessId: null });
        }
        useSession.setState({ link: invite });
        await takeLink(await initialLink());
        useSession.setState({ started: true, failure: null });
    } catch (failure) {
        useSession.setState({ failure });
        return;
    }
    resumeWiping();
    if (session().businessId) await openBusiness(session().businessId);
    await afterHome();
    if (session().client) greetServer();
    handInRemoved();
    if (session().shop) refreshAccount().catch(() => {});
};

const followAccess = ({ shop, status }, before) => {
    if (!shop || (shop === before.shop && status.access === before.status.access)) return;
    if (status.access === "deleted") leaveDeletedBusiness();
    if (status.access === "removed") leaveAfterRemoval();
};

/** Follows links, the connection, the foreground and the member's access, until told to stop. */
const watchDevice = () => {
    const sync = () => {
        session().shop?.sync.run();
        handInRemoved();
    };
    const foreground = AppState.addEventListener("change", state => {
        if (state !== "active") return;
        sync();
        // The date may have changed meanwhile.
        refreshQueries();
    });
    const stops = [
        NetInfo.addEventListener(sync),
        onLink(takeLink),
        useSession.subscribe(followAccess),
        () => foreground.remove(),
    ];
    return () => stops.forEach(stop => stop());
};

/** Returns a function that stops following the device. */
export const startApp = () => {
    restoreSession();
    return watchDevice();
};
