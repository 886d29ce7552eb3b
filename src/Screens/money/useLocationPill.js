import { useShop } from "../../Hooks";

/** Gives the pill that says where a record belongs. A shop with one location needs none. */
export const useLocationPill = () => {
    const { allLocations } = useShop();
    return ({ locationId }) => {
        const location =
            allLocations.length > 1 && allLocations.find(({ id }) => id === locationId);
        return location && { text: location.name, hue: "grey" };
    };
};
