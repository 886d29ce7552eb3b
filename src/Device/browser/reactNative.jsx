// What "react-native" is in the browser: react-native-web, with a short cut for views and texts.
// The library runs a dozen hooks and resolves the styles anew for each one. Most have nothing but a
// style and children, and are drawn here as one element. page.css has their default styles.
import {
    unstable_createElement as createElement,
    Text as FullText,
    View as FullView,
    StyleSheet,
} from "react-native-web";
import { madeOnce } from "../../madeOnce";

export * from "react-native-web";

const VIEW_PROPS = new Set(["style", "children", "aria-hidden", "accessible", "collapsable"]);
const TEXT_PROPS = new Set([
    ...VIEW_PROPS,
    ...["ref", "numberOfLines", "selectable", "allowFontScaling", "maxFontSizeMultiplier"],
]);

const hasOnly = (names, props) => Object.keys(props).every(name => names.has(name));

/** A tree with a branch for each style of a list, and that list's `attributes` at its end. */
const resolved = { branches: new WeakMap() };

const follow = (node, style) => {
    if (!style) return node;
    if (Array.isArray(style)) return style.reduce(follow, node);
    if (!node.branches.has(style)) node.branches.set(style, { branches: new WeakMap() });
    return node.branches.get(style);
};

const attributesOf = style =>
    (follow(resolved, style).attributes ??= createElement("div", { style }).props);

const plain = (kind, styles, { ref, children, "aria-hidden": hidden }, dir) => {
    const { className = "", style } = attributesOf(styles);
    return (
        <div
            ref={ref}
            dir={dir}
            aria-hidden={hidden || undefined}
            className={`${kind} ${className}`}
            style={style}
        >
            {children}
        </div>
    );
};

export const View = props =>
    hasOnly(VIEW_PROPS, props) ? plain("view", props.style, props) : <FullView {...props} />;

const cutTo = madeOnce(lines =>
    lines === 1
        ? [styles.cut, styles.oneLine]
        : [styles.cut, styles.someLines, { WebkitLineClamp: lines }],
);

export const Text = props => {
    if (!hasOnly(TEXT_PROPS, props)) return <FullText {...props} />;
    const { numberOfLines, style, selectable } = props;
    const selection = selectable !== undefined && (selectable ? styles.selectable : styles.fixed);
    return plain(
        "text",
        [numberOfLines > 0 && cutTo(numberOfLines), style, selection],
        props,
        "auto",
    );
};

const styles = StyleSheet.create({
    cut: { maxWidth: "100%", textOverflow: "ellipsis" },
    oneLine: { overflow: "hidden", whiteSpace: "nowrap", wordWrap: "normal" },
    someLines: { display: "-webkit-box", overflow: "clip", WebkitBoxOrient: "vertical" },
    selectable: { userSelect: "text" },
    fixed: { userSelect: "none" },
});
