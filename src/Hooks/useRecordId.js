import { useState } from "react";
import { newId } from "../Rules/ids";
import { useShop } from "./useShop";

/** The id of the record that a form will make, so that submitting it twice makes only one. */
export const useRecordId = () => {
    const shop = useShop();
    const [id] = useState(() => newId(shop.now()));
    return id;
};
