import Sequencer from "@jest/test-sequencer";

const LONGEST = [/browser.every/, /browser./, /(export|memory|kills|scenarios|planted)\.test/, /./];

const rankOf = ({ path }) =>
    LONGEST.findIndex(pattern => pattern.test(path.split("__tests__").at(-1)));

/**
 * On a fresh clone Jest takes a file's size for its length, and would start the longest tests last,
 * with the other cores standing idle.
 */
export default class extends Sequencer.default {
    sort(tests) {
        return super.sort(tests).sort((a, b) => rankOf(a) - rankOf(b));
    }
}
