/** Runs in the page: the amounts that are split over two lines, or cut off at a side. */
const spoiltAmounts = () => {
    const spoilt = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const node = texts.currentNode;
        for (const { 0: amount, index } of node.data.matchAll(/₦[\d,]+\.\d\d/g)) {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + amount.length);
            const pieces = [...range.getClientRects()];
            const text = node.parentElement;
            const frames = [document.body, text, text.closest("button") ?? text];
            const sides = frames.map(frame => frame.getBoundingClientRect());
            const isWhole = pieces.every(
                ({ top, left, right }) =>
                    Math.abs(top - pieces[0].top) < 8 &&
                    sides.every(side => left >= side.left - 1 && right <= side.right + 1),
            );
            // A fraction of a pixel too much is enough for an ellipsis to take the last digits.
            const isElided =
                getComputedStyle(text).textOverflow === "ellipsis" &&
                pieces.some(({ right }) => right > sides[1].right + 0.02);
            if (!isWhole || isElided) spoilt.push(node.data);
        }
    }
    return spoilt;
};

/** Runs in the page: words that spill out of their button, and names that lose their last lines. */
const spoiltWords = () =>
    [...document.querySelectorAll("[dir=auto]:not([aria-hidden])")]
        .filter(text => {
            const { webkitLineClamp, fontSize } = getComputedStyle(text);
            const isName = webkitLineClamp !== "none" && parseFloat(fontSize) > 12;
            const { left, right } = text.getBoundingClientRect();
            const frame = (text.closest("button") ?? text).getBoundingClientRect();
            return (
                (isName && text.scrollHeight > text.clientHeight + 4) ||
                left < frame.left ||
                right > frame.right
            );
        })
        .map(text => text.textContent);

/** Runs in the page: texts whose first word is broken over two lines. */
const brokenWords = () =>
    [...document.querySelectorAll("[dir=auto]")]
        .filter(({ firstChild: node }) => {
            const [word] = /^\p{L}+(?= )/u.exec(node?.data ?? "") ?? [];
            if (!word) return false;
            const range = new Range();
            range.setStart(node, 0);
            range.setEnd(node, word.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        })
        .map(text => text.textContent);

// A missing string shows as its key, and a missing value as one of the others.
const RAW_TEXT = /^[a-z]\w*([.:]\w+)+$|\{\{|\b(undefined|null|NaN)\b|went wrong|did not load/m;

/** Waits for a screen and its data, checks what it says, and gives that text. */
export const read = async (page, name) => {
    const screen = page.getByTestId(`screen ${name}`).filter({ visible: true });
    await screen.waitFor();
    if (name !== "Opening")
        await screen
            .getByText(/^Loading/)
            .first()
            .waitFor({ state: "hidden" });
    const text = await screen.innerText();
    expect(text).not.toMatch(RAW_TEXT);
    return text;
};

/** A tour is long, so it goes on past a spoilt text, and they are all reported at its end. */
const spoiltScreens = [];
afterEach(() => expect(spoiltScreens.splice(0)).toEqual([]));

export const expectWhole = async (page, name) => {
    const checks = [spoiltAmounts, spoiltWords, brokenWords];
    const spoilt = (await Promise.all(checks.map(check => page.evaluate(check)))).flat();
    if (spoilt.length > 0) spoiltScreens.push({ name, spoilt });
};
