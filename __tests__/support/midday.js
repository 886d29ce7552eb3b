/**
 * The time zone in which it is now about noon by `clock`. A business there has hours left in its day, so
 * "today" does not change under a test, whenever that runs.
 */
const middayZone = (clock = Date.now) => {
    const hoursBehind = new Date(clock(null)).getUTCHours() - 12;
    return hoursBehind === 0 ? "UTC" : `Etc/GMT${hoursBehind > 0 ? "+" : ""}${hoursBehind}`;
};

/** The options of `openBusiness`, in that zone unless they name one. */
export const atMidday = (options = {}) => ({
    ...options,
    business: { timeZone: middayZone(options.clock), ...options.business },
});
