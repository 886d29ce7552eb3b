import { pbkdf2 } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { nanoid } from "nanoid";
import * as v from "valibot";
import { insist } from "../Refusal.js";

export const PIN_LENGTH = 4;

// No number of rounds would protect four digits from someone who holds the hash, and Hermes runs
// each one in its interpreter. What protects a PIN is the encrypted file, and the waits below.
const ROUNDS = 200;

const FREE_TRIES = 3;
const FIRST_WAIT_MS = 15_000;
const LONGEST_WAIT_MS = 60 * 60_000;

/** Setting the clock cuts a wait short, so after this many a member's PIN stops working. */
export const MOST_WRONG_TRIES = 15;

export const hashWith = (salt, pin) =>
    `${salt}:${bytesToHex(pbkdf2(sha256, pin, salt, { c: ROUNDS }))}`;

const isPin = text => typeof text === "string" && text.length === PIN_LENGTH && /^\d+$/.test(text);

/** A PIN as it is stored: its salt and its hash. */
export const hashedPin = v.pipe(v.string("required"), v.regex(/^[\w-]{21}:[0-9a-f]{64}$/));

export const hashPin = pin => {
    insist(isPin(pin), "badPin", { length: PIN_LENGTH }, "pin");
    return hashWith(nanoid(), pin);
};

export const isRightPin = (pin, hashed) =>
    isPin(pin) && hashWith(hashed.split(":")[0], pin) === hashed;

/** How long nobody may try again, after `count` wrong tries in a row. */
export const waitAfterMs = count =>
    count < FREE_TRIES ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (count - FREE_TRIES), LONGEST_WAIT_MS);
