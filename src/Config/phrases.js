/** A control's accessible name. It holds all the words on show, so that voice control finds it. */
export const spoken = (...parts) => parts.filter(Boolean).join(": ");

/** Facts on one line, less the missing ones. */
export const dotted = (...facts) => facts.filter(Boolean).join(" · ");

/** The parts that are there, each on a line of its own. */
export const stacked = (...parts) => parts.filter(Boolean).join("\n");
