import { useNavigation, useRoute } from "@react-navigation/native";
import { staffHere } from "../../Api/counter/staff";
import { translate } from "../../Config/i18n";
import { useShop } from "../../Hooks/useShop";
import { showFailure } from "../../stores/failures";

/** Where people change over. None of these holds typing that locking would lose. */
const LOCKABLE = ["Home", "Sell", "Receipt"];

/** The header's lock, in a shop that has staff. A member with no PIN chooses one first. */
export const useLockAction = () => {
    const navigation = useNavigation();
    const { name } = useRoute();
    const shop = useShop();
    const { counter } = shop;
    if (!LOCKABLE.includes(name) || !(counter.isHandedOver || staffHere(shop).length > 0))
        return null;
    return {
        icon: "lock-outline",
        label: translate("counter:lock.action"),
        onPress: () =>
            counter.isHandedOver || counter.hasPin
                ? counter.lock().catch(showFailure)
                : navigation.navigate("OwnPin", { thenLock: true }),
    };
};
