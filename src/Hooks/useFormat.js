import { formatFor } from "../Config/format";
import { useShop } from "./useShop";

const { locale } = new Intl.NumberFormat().resolvedOptions();
const NO_BUSINESS = {};
const formats = new WeakMap();

export const useFormat = () => {
    const business = useShop()?.business ?? NO_BUSINESS;
    if (!formats.has(business)) formats.set(business, formatFor(business, locale));
    return formats.get(business);
};
