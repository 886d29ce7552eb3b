import { customAlphabet } from "nanoid";

const randomPart = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 12);

/** Starts with the time, so that new records land side by side in every index. */
export const newId = (at = 0) => at.toString(36).padStart(9, "0") + randomPart();

/** A record has one possible reversal, so two devices that reverse it write the same thing. */
export const reversalId = id => `${id}:undo`;

/** The id of a further record that the same action writes. */
export const partId = (id, part) => `${id}.${part}`;
