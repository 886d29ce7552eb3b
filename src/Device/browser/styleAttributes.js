import { unstable_createElement as createElement } from "react-native-web";

const newNode = () => ({ branches: new WeakMap(), attributes: null });

/** A tree with a branch for each style of a list, and that list's `attributes` at its end. */
const resolved = newNode();

const follow = (node, style) => {
    if (!style) return node;
    if (Array.isArray(style)) return style.reduce(follow, node);
    if (!node.branches.has(style)) node.branches.set(style, newNode());
    return node.branches.get(style);
};

const resolve = style => {
    const { className = "", style: inline } = createElement("div", { style }).props;
    return { className, style: inline };
};

/** The `className` and `style` that react-native-web gives a list of styles, worked out once. */
export const styleAttributes = style => (follow(resolved, style).attributes ??= resolve(style));
