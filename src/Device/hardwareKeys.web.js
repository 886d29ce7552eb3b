const isField = element => element.matches?.("input, textarea, select");

/**
 * Calls `listener({ key, at })` for keys pressed while no field has the focus, which is how a
 * keyboard-style scanner types. Returning true keeps the key from pressing the focused button.
 */
export const onHardwareKeys = listener => {
    const handle = event => {
        if (isField(event.target) || event.ctrlKey || event.metaKey || event.altKey) return;
        if (listener({ key: event.key, at: event.timeStamp }) !== true) return;
        event.preventDefault();
        event.stopPropagation();
    };
    window.addEventListener("keydown", handle, true);
    return () => window.removeEventListener("keydown", handle, true);
};
