/** A control's accessible name. It holds all the words on show, so that voice control finds it. */
export const spoken = (...parts) => parts.filter(Boolean).join(": ");
