import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

const STORAGE_KEY = "session";

export const useSession = create(() => ({
    started: false,
    serverUrl: "",
    /** What a demo server says of itself, else null. */
    demo: null,
    user: null,
    /** The server's last word on the user's businesses and invites. */
    account: null,
    businessId: null,
    locationId: null,
    /** The databases on this device, by name: { userId, businessId, email, name, role, waiting, locationId }. */
    files: {},
    /** Deleted businesses whose files have yet to be wiped. */
    deletedIds: [],
    client: null,
    shop: null,
    /** Changes whenever the open shop's business, member or locations do. */
    outline: "",
    ready: false,
    status: {},
    /** Why the app or the chosen business could not be opened. */
    failure: null,
    /** Why the user was taken out of a shop: "expired", "removed" or "deleted". */
    notice: null,
    /** A sign-in or invite link that has not been used yet. */
    link: null,
    offerPassword: false,
}));

const REMEMBERED = [
    "serverUrl",
    "demo",
    "user",
    "businessId",
    "locationId",
    "files",
    "deletedIds",
    "notice",
];
const remembered = session => Object.fromEntries(REMEMBERED.map(name => [name, session[name]]));

/** Changes the session, and stores the part of it that outlasts a restart. */
export const remember = changes => {
    useSession.setState(changes);
    return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(remembered(useSession.getState())));
};

export const recall = async () =>
    useSession.setState(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? {});

export const fileNameOf = (userId, businessId) => `shop-${userId}-${businessId}`;

export const noteFile = (name, facts) => {
    const { files } = useSession.getState();
    return remember({ files: { ...files, [name]: { ...files[name], ...facts } } });
};

export const chooseLocation = locationId => remember({ locationId });

/** The databases that hold items which have not reached the server. */
export const useWaitingFiles = () =>
    useSession(useShallow(({ files }) => Object.values(files).filter(file => file.waiting > 0)));
