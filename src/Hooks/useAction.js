import { useRef, useState } from "react";
import { showFailure } from "../stores/failures";

/**
 * Runs `action` one call at a time, so a double tap does it once. A failure is shown to the user,
 * unless `onFailure` returns true to say that it has shown it. `run` never rejects.
 */
export const useAction = (action, onFailure) => {
    const running = useRef(false);
    const [busy, setBusy] = useState(false);
    const run = async (...args) => {
        if (running.current) return undefined;
        running.current = true;
        setBusy(true);
        try {
            return await action(...args);
        } catch (error) {
            if (!onFailure?.(error)) showFailure(error);
            return undefined;
        } finally {
            running.current = false;
            setBusy(false);
        }
    };
    return { run, busy };
};
