import { useShop } from "../../Hooks";

/** A location's name, in a business that has several to tell apart. */
export const useLocationName = id => {
    const { allLocations } = useShop();
    return allLocations.length > 1
        ? allLocations.find(location => location.id === id)?.name
        : undefined;
};
