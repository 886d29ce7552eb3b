import { useState } from "react";
import { useShop } from "../../../Hooks";

/**
 * The `initial` date of a form, and `chosen(date)` for saving it. A date that was left untouched is the
 * day of saving, even if midnight has passed meanwhile.
 */
export const useEntryDate = () => {
    const shop = useShop();
    const [initial] = useState(() => shop.today());
    return { initial, chosen: date => (date === initial ? undefined : (date ?? undefined)) };
};
