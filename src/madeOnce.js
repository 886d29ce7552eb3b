/** Gives `make`, remembering its result for each value. It is for values of which there are few. */
export const madeOnce = make => {
    const made = new Map();
    return value => {
        if (!made.has(value)) made.set(value, make(value));
        return made.get(value);
    };
};
