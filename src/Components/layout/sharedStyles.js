import { StyleSheet } from "react-native";
import { madeOnce } from "../../madeOnce";
import { inkOf, space, type } from "../../Config/theme";

/**
 * Gives a function that makes the style for a value once. A style that is written in place is worked
 * out anew by a browser for every element, and compared again by a phone at every render.
 */
export const styleBy = styleOf =>
    madeOnce(value => (value === undefined ? null : StyleSheet.create({ it: styleOf(value) }).it));

export const gapped = styleBy(name => ({ gap: space[name] }));
export const itemsAligned = styleBy(alignItems => ({ alignItems }));
export const textAligned = styleBy(textAlign => ({ textAlign }));
export const typeFace = styleBy(variant => type[variant]);
export const inked = styleBy(tone => ({ color: inkOf(tone) }));
export const filled = styleBy(backgroundColor => ({ backgroundColor }));
export const paddedAbove = styleBy(paddingTop => ({ paddingTop }));
export const paddedBelow = styleBy(paddingBottom => ({ paddingBottom }));
export const edged = styleBy(borderColor => ({ borderColor }));
