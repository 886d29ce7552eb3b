import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findByScan } from "../../../Api/products/products";
import { showFailure, toast } from "../../../Components";
import { useLocation, useShop } from "../../../Hooks";
import { useCart } from "../till/useCart";
import { useKeyboardScanner } from "./useKeyboardScanner";

/** Puts scanned codes in the cart, from a keyboard-style scanner too. `unknown` is the last miss. */
export const useScanning = () => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const cart = useCart();
    const location = useLocation();
    const [unknown, setUnknown] = useState(null);

    const addByCode = async code => {
        const product = await findByScan(shop, code, location.id);
        if (product?.archived) toast(t("scan.archived", product), { error: true });
        else if (product) await cart.add(product);
        return Boolean(product);
    };
    const scan = code =>
        addByCode(code).then(found => setUnknown(before => (found ? before : code)), showFailure);
    useKeyboardScanner(scan);

    return { scan, addByCode, unknown, setUnknown };
};
