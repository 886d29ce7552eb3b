import crc32 from "crc-32";

/**
 * The CRC-32 of JSON texts in UTF-8, one after the other. It tells a device whether the server's copies
 * equal its own, and guards no secret.
 */
export const digestOf = texts => texts.reduce((crc, text) => crc32.str(text, crc), 0) >>> 0;
