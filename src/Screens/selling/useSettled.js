import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 350;

/** False just after mounting. A button that appears under the finger must not take a double tap. */
export const useSettled = () => {
    const [settled, setSettled] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return settled;
};
