import { useShop } from "../Hooks";
import { navigationRef } from "../stores/navigation";
import { readAhead } from "../stores/readAhead";
import { FIRST_READS } from "./contacts/firstReads";

const screenInFront = () => navigationRef.isReady() && navigationRef.getCurrentRoute().key;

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
        const onPress = async () => {
            const from = screenInFront();
            await read();
            // Another tap may have led elsewhere meanwhile.
            if (screenInFront() === from) open();
        };
        return { onPressIn: read, onPress };
    };
};
