import { useState } from "react";
import { PATIENCE_MS } from "../stores/readAhead";
import { useElapsed } from "./useElapsed";

/**
 * True during the first moment of a caller's first wait, in which it should draw nothing. Most reads
 * end within that moment, and a spinner would only flash and hold up their answer.
 */
export const usePatience = isWaiting => {
    const [isOver, setOver] = useState(!isWaiting);
    const hasRunOut = useElapsed(PATIENCE_MS, !isOver);
    if (!isOver && (hasRunOut || !isWaiting)) setOver(true);
    return !isOver;
};
