import { useLayoutEffect, useRef } from "react";
import { StyleSheet, Text } from "react-native";

/** The size that each figure has where it fits. */
const fullSizes = new WeakMap();

const shrinkToFit = node => {
    const fontSize = fullSizes.get(node);
    // Writing a size where none was written would have the page laid out again for every figure.
    if (node.style.fontSize) node.style.fontSize = `${fontSize}px`;
    const { clientWidth, scrollWidth } = node;
    // Both widths are rounded, so a pixel is kept in hand.
    if (scrollWidth > clientWidth)
        node.style.fontSize = `${Math.floor((fontSize * (clientWidth - 1)) / scrollWidth)}px`;
};

// It reports once the page is laid out and before it is painted, so measuring costs no extra layout.
const observer = new ResizeObserver(entries => {
    for (const { target } of entries) {
        const before = target.style.fontSize;
        shrinkToFit(target);
        if (target.style.fontSize === before) continue;
        // A browser takes it for an endless loop if what is being observed changes size in here.
        observer.unobserve(target);
        requestAnimationFrame(() => target.isConnected && observer.observe(target));
    }
});

/** A browser has no `adjustsFontSizeToFit`, so the text is measured. */
const OneLine = ({ style, ...rest }) => {
    const ref = useRef(null);
    const { fontSize } = StyleSheet.flatten(style);
    useLayoutEffect(() => {
        const node = ref.current;
        fullSizes.set(node, fontSize);
        observer.observe(node);
        return () => observer.unobserve(node);
    }, [fontSize, rest.children]);
    return <Text ref={ref} numberOfLines={1} style={[styles.line, style]} {...rest} />;
};

// Rounded widths hide a fraction of a pixel too much, for which an ellipsis would drop digits.
const styles = StyleSheet.create({ line: { flexShrink: 0, textOverflow: "clip" } });

export default OneLine;
