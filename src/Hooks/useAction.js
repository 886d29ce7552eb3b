import { useRef, useState } from "react";
import { showFailure } from "../stores/failures";

const SLOW_MS = 150;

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
        // Most actions are over at once, and drawing them as busy would only hold them up.
        const slow = setTimeout(() => setBusy(true), SLOW_MS);
        try {
            return await action(...args);
        } catch (error) {
            if (!onFailure?.(error)) showFailure(error);
            return undefined;
        } finally {
            clearTimeout(slow);
            running.current = false;
            setBusy(false);
        }
    };
    return { run, busy };
};
