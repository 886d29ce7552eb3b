import { useState } from "react";
import { listShelf } from "../../../Api/selling/till";
import { showFailure } from "../../../Components";
import { useLocation, useShop } from "../../../Hooks";
import { useCart } from "../till/useCart";

export const BARCODE = /^\d{6,}$/;
const SHELF_REST_MS = 150;

/** The box's `query`, and the `search` that the shelf shows. `enter` adds a code or a sole match. */
export const useSearchBox = ({ addByCode, setUnknown }) => {
    const shop = useShop();
    const cart = useCart();
    const location = useLocation();
    const [query, setQuery] = useState("");
    const [entered, setEntered] = useState("");

    const addTyped = async typed => {
        const text = typed.trim();
        if (await addByCode(text)) return;
        const { items } = await listShelf(shop, { query: text, locationId: location.id });
        if (BARCODE.test(text)) setUnknown(text);
        else if (items.length === 1) await cart.add(items[0]);
        else setQuery(next => next || typed);
    };

    // The box empties at once, because a scanner may already be typing the next code. The shelf
    // keeps its rows until the line is on screen, since drawing new ones would hold that up.
    const enter = async typed => {
        if (!typed.trim()) return;
        setQuery("");
        setEntered(query);
        await addTyped(typed).catch(showFailure);
        setTimeout(() => setEntered(""), SHELF_REST_MS);
    };

    return { query, setQuery, search: query || entered, enter };
};
