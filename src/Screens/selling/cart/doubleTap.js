import { sizes } from "../../../Config/theme";

const DOUBLE_TAP_MS = 350;

let last = {};

/** Notes where and when a product was touched. */
export const noteTouch = ({ nativeEvent: { pageX, pageY, timestamp } }) => {
    last = { pageX, pageY, timestamp };
};

/** Whether a touch came right after the one that was noted, at the same spot. */
export const isSecondTouch = ({ nativeEvent: { pageX, pageY, timestamp } }) =>
    timestamp - last.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < sizes.target / 2;
