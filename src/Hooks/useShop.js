import { createContext, createElement, use } from "react";
import { useShallow } from "zustand/react/shallow";
import { useSession, workplaceOf } from "../stores/session";

const OpenShop = createContext(null);

const openShopOf = ({ shop, outline, locationId }) => ({ shop, outline, locationId });

/** Nearly every part asks for the shop, so they share this one subscription to the session. */
export const ShopProvider = ({ children }) =>
    createElement(OpenShop, { value: useSession(useShallow(openShopOf)) }, children);

/** The open shop. The caller draws again when its business, member or locations change. */
export const useShop = () => use(OpenShop).shop;

/** The status changes several times in each sync, so `select` can narrow it to what is shown. */
export const useSyncStatus = (select = status => status) =>
    useSession(useShallow(session => select(session.status)));

/**
 * The location being worked at, or null for a member who has none. A `preferredId` comes first,
 * unless that location has been archived.
 */
export const useLocation = preferredId => {
    const { shop, locationId: chosenId } = use(OpenShop);
    return workplaceOf(shop, preferredId, chosenId);
};

/** A location's name, in a business that has several to tell apart. */
export const useLocationName = id => {
    const { allLocations } = useShop();
    return allLocations.length > 1
        ? allLocations.find(location => location.id === id)?.name
        : undefined;
};
