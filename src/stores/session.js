import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { newId } from "../Rules/ids";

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
    /**
     * The shops on this device, by name: { userId, proof, businessId, email, name, role, waiting, locationId },
     * and where they apply `removed`, `movingTo` (an address), `heir` (its user's proof on a new server),
     * `setAside` (how many damaged copies) and `repair`.
     */
    files: {},
    /** Every business that this device has seen deleted. A server that goes back in time is told again. */
    deletedIds: [],
    /** The name of the open one among `files`. */
    fileName: null,
    /** The counter is locked or with staff, who must not reach the member's other businesses. */
    handedOver: false,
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
    "handedOver",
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

/** Another server could claim any user's id, but cannot know their proof. */
export const isKnownAs = (user, file) =>
    file.userId === user.id && (!file.proof || file.proof === user.proof);

/** Anyone can start a server and register any address, so there a file belongs only to its `heir`. */
export const isFileOf = (user, file) =>
    isKnownAs(user, file) || (Boolean(file.heir) && file.heir === user.proof);

/** This user's address left the file on another server. It opens on the password last used on this device. */
export const isLockedFor = (user, file) => file.email === user.email && !isFileOf(user, file);

export const fileNameOf = (user, businessId) => {
    const { files } = useSession.getState();
    const isTheirs = name => files[name].businessId === businessId && isFileOf(user, files[name]);
    const usual = `shop-${user.id}-${businessId}`;
    // A shop from another server can meet a newer copy of itself. Each opens until its work is sent.
    const theirs = Object.keys(files).filter(isTheirs);
    const held = theirs.find(name => files[name].waiting > 0) ?? theirs[0];
    return held ?? (files[usual] ? `${usual}-${newId()}` : usual);
};

export const noteFile = (name, facts) => {
    const { files } = useSession.getState();
    return remember({ files: { ...files, [name]: { ...files[name], ...facts } } });
};

/** The first of these locations that the member works at, or else any, or null if there is none. */
export const workplaceOf = ({ locations }, ...ids) =>
    ids.map(wanted => locations.find(({ id }) => id === wanted)).find(Boolean) ??
    locations[0] ??
    null;

export const chooseLocation = locationId => remember({ locationId });

/** The databases that hold items which have not reached the server. */
export const useWaitingFiles = () =>
    useSession(useShallow(({ files }) => Object.values(files).filter(file => file.waiting > 0)));
