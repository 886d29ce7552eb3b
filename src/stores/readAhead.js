import { hashKey } from "@tanstack/react-query";
import pTimeout from "p-timeout";
import { atOneMoment } from "../Api/together";

/** How long a tap may show nothing. Most reads end sooner, and a spinner would only flash. */
export const PATIENCE_MS = 200;
const KEPT_MS = 1000;

// A function's name does not survive minification, so each gets a number.
const numbers = new WeakMap();
let lastNumber = 0;

export const numberOf = read => {
    if (!numbers.has(read)) numbers.set(read, ++lastNumber);
    return numbers.get(read);
};

const readings = new Map();

const keyOf = (read, args) => hashKey([numberOf(read), ...args]);

const start = (opening, [read, ...args]) => {
    const key = keyOf(read, args);
    const reading = {};
    // The screen reads again what fails here, and shows that failure.
    reading.done = opening
        .then(shop => read(shop, ...args))
        .then(
            answer => (reading.answer = answer ?? null),
            () => {},
        );
    readings.set(key, reading);
    setTimeout(() => readings.get(key) === reading && readings.delete(key), KEPT_MS);
    return reading.done;
};

/** The reads share one turn at the database, so that none waits for another's transaction. */
const startTogether = (shop, reads) => {
    const opening = new Promise((resolve, reject) =>
        atOneMoment(shop, still => {
            resolve(still);
            return ended;
        }).catch(reject),
    );
    const ended = Promise.all(reads.map(one => start(opening, one)));
};

/**
 * Starts the `reads` of a screen that is about to open, each as `[read, ...args]`, so that it is drawn
 * once and whole. Resolves when they have ended, or when it is time to open the screen without them.
 */
export const readAhead = (shop, reads) => {
    const readingOf = ([read, ...args]) => readings.get(keyOf(read, args));
    if (!reads.every(readingOf)) startTogether(shop, reads);
    const ended = Promise.all(reads.map(one => readingOf(one).done));
    return pTimeout(ended, { milliseconds: PATIENCE_MS, message: false });
};

/** What has just been read ahead, or undefined. */
export const answerAhead = (read, args) =>
    readings.size > 0 && read ? readings.get(keyOf(read, args))?.answer : undefined;

/** For any change to the shop, or to who has it open. A read that is under way is dropped too. */
export const forgetReadAhead = () => readings.clear();
