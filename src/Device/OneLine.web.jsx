import { useEffect, useRef } from "react";
import { StyleSheet, Text } from "react-native";

const shrinkToFit = (node, fontSize) => {
    if (!node) return;
    // Writing a size where none was written would have the page laid out again for every figure.
    if (node.style.fontSize) node.style.fontSize = `${fontSize}px`;
    const { clientWidth, scrollWidth } = node;
    // Both widths are rounded, so a pixel is kept in hand.
    if (scrollWidth > clientWidth)
        node.style.fontSize = `${Math.floor((fontSize * (clientWidth - 1)) / scrollWidth)}px`;
};

/** A browser has no `adjustsFontSizeToFit`, so the text is measured. */
const OneLine = ({ style, ...rest }) => {
    const ref = useRef(null);
    const { fontSize } = StyleSheet.flatten(style);
    useEffect(() => shrinkToFit(ref.current, fontSize), [fontSize, rest.children]);
    return (
        <Text
            ref={ref}
            numberOfLines={1}
            onLayout={() => shrinkToFit(ref.current, fontSize)}
            style={[styles.line, style]}
            {...rest}
        />
    );
};

// Rounded widths hide a fraction of a pixel too much, for which an ellipsis would drop digits.
const styles = StyleSheet.create({ line: { flexShrink: 0, textOverflow: "clip" } });

export default OneLine;
