import { useShop } from "../Hooks";
import { readAhead } from "../stores/readAhead";
import { FIRST_READS } from "./contacts/firstReads";

/**
 * Gives `opener(name, params)`, the props of a Touchable that opens a screen with `navigate`. A screen
 * with first reads starts them as the finger comes down, and opens with its figures in place.
 */
export const useOpener = navigate => {
    const shop = useShop();
    return (name, params) => {
        const open = () => navigate(name, params);
        if (!FIRST_READS[name]) return { onPress: open };
        const read = () => readAhead(shop, FIRST_READS[name](params));
        return { onPressIn: read, onPress: () => read().then(open) };
    };
};
