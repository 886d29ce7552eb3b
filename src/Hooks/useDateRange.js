import { useState } from "react";
import { periodOf } from "../Config/periods";
import { useShop } from "./useShop";

/** A preset follows the calendar, so "today" is still today on a screen left open overnight. */
export const useDateRange = (preset = "month") => {
    const today = useShop().today();
    const [range, setRange] = useState({ preset });
    return [range.preset === "custom" ? range : periodOf(range.preset, today), setRange];
};
