import { StyleSheet } from "react-native";
import { hues, inkOf, space, type } from "../../Config/theme";

// Nearly every element has one of these. Written in place, a browser would work it out anew each time.

const stylesFor = (names, styleOf) =>
    StyleSheet.create(Object.fromEntries(names.map(name => [name, styleOf(name)])));

export const gaps = stylesFor(Object.keys(space), name => ({ gap: space[name] }));
export const itemAligns = stylesFor(
    ["flex-start", "center", "flex-end", "baseline", "stretch"],
    alignItems => ({ alignItems }),
);
export const textAligns = stylesFor(["left", "center", "right"], textAlign => ({ textAlign }));
export const typeFaces = stylesFor(Object.keys(type), variant => type[variant]);
export const inks = stylesFor(
    [...Object.keys(hues), "text", "muted", "placeholder", "white"],
    tone => ({ color: inkOf(tone) }),
);
