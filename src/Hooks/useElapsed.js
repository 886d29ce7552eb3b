import { useEffect, useState } from "react";

/** False until `ms` have passed since the caller was first drawn with `started`. */
export const useElapsed = (ms, started = true) => {
    const [elapsed, setElapsed] = useState(false);
    useEffect(() => {
        const timer = started ? setTimeout(() => setElapsed(true), ms) : undefined;
        return () => clearTimeout(timer);
    }, [ms, started]);
    return elapsed;
};
