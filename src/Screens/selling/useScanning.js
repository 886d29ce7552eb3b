import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { findByScan } from "../../Api/products";
import { showFailure, toast } from "../../Components";
import { onHardwareKeys } from "../../Device/hardwareKeys";
import { useLocation, useShop } from "../../Hooks";
import { useCart } from "./useCart";

// A scanner types a whole code and Enter far faster than a person does.
const KEY_GAP_MS = 150;
const SHORTEST_CODE = 3;

/** Puts scanned codes in the cart, from a keyboard-style scanner too. `unknown` is the last miss. */
export const useScanning = () => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const cart = useCart();
    const location = useLocation();
    const focused = useIsFocused();
    const [unknown, setUnknown] = useState(null);

    const addByCode = async code => {
        const product = await findByScan(shop, code, location.id);
        if (product?.archived) toast(t("scan.archived", product), { error: true });
        else if (product) await cart.add(product);
        return Boolean(product);
    };
    const scan = code =>
        addByCode(code).then(found => setUnknown(before => (found ? before : code)), showFailure);
    const scanned = useEffectEvent(scan);

    useEffect(() => {
        if (!focused) return undefined;
        let typed = "";
        let lastAt = 0;
        return onHardwareKeys(({ key, at }) => {
            if (at - lastAt > KEY_GAP_MS) typed = "";
            lastAt = at;
            if (key.length === 1) typed += key;
            if (key !== "Enter" || typed.length < SHORTEST_CODE) return false;
            scanned(typed);
            typed = "";
            return true;
        });
    }, [focused]);

    return { scan, addByCode, unknown, setUnknown };
};
