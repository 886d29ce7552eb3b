import { useEffect, useState } from "react";
import { useShop } from "../../Hooks";

const CHECK_EVERY_MS = 30_000;

/** The business's date. The caller draws again after midnight, even if nothing else has changed. */
export const useToday = () => {
    const shop = useShop();
    const [, setSeen] = useState(shop.today);
    useEffect(() => {
        const timer = setInterval(() => setSeen(shop.today()), CHECK_EVERY_MS);
        return () => clearInterval(timer);
    }, [shop]);
    return shop.today();
};
