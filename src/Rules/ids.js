import { customAlphabet } from "nanoid";

const randomPart = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 12);

/** Starts with the time, so that new records land side by side in every index. */
export const newId = (at = 0) => at.toString(36).padStart(9, "0") + randomPart();

/** A record has one possible reversal, so two devices that reverse it write the same thing. */
export const reversalId = id => `${id}:undo`;

/** The id of a further record that the same action writes. */
export const partId = (id, part) => `${id}.${part}`;

/** Without the characters that are easily misread, and without vowels, so that it spells no word. */
export const readableCode = customAlphabet("23456789BCDFGHJKLMNPQRSTVWXZ");

/**
 * A server that has gone back in time counts the same letters for its devices again and cannot know
 * it, so every device's prefix after the first has a random part too.
 */
export const prefixFrom = letters => (letters === "A" ? letters : letters + readableCode(3));
