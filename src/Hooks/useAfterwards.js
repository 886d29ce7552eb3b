import { useEffect, useState } from "react";

const AFTERWARDS_MS = 100;

/** False until a moment after the caller was first shown with `started`. */
export const useAfterwards = (started = true) => {
    const [isTime, setTime] = useState(false);
    useEffect(() => {
        if (!started) return undefined;
        let timer;
        const frame = requestAnimationFrame(() => {
            timer = setTimeout(() => setTime(true), AFTERWARDS_MS);
        });
        return () => {
            cancelAnimationFrame(frame);
            clearTimeout(timer);
        };
    }, [started]);
    return isTime;
};
