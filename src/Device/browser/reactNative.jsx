// What "react-native" is in the browser: react-native-web, with a short cut for views and texts.
// The library runs a dozen hooks and resolves the styles anew for each one. Most have little but a
// style and children, and are drawn here as one element. page.css has their default styles.
import { Text as FullText, View as FullView } from "react-native-web";
import { madeOnce } from "../../madeOnce";
import { styleAttributes } from "./styleAttributes";
import { StyleSheet } from "./StyleSheet";

export * from "react-native-web";
export { StyleSheet };

const VIEW_PROPS = new Set([
    ...["style", "children", "testID", "accessible", "collapsable"],
    ...["role", "aria-hidden", "aria-label", "aria-level"],
]);
const TEXT_PROPS = new Set([
    ...VIEW_PROPS,
    ...["ref", "numberOfLines", "selectable", "allowFontScaling", "maxFontSizeMultiplier"],
]);

const hasOnly = (names, props) => {
    for (const name in props) if (!names.has(name)) return false;
    return true;
};

const plain = (kind, styles, props, dir) => {
    const { className, style } = styleAttributes(styles);
    const { ref, role, testID, children, "aria-hidden": hidden, "aria-label": label } = props;
    const element = { className: `${kind} ${className}`, children };
    // React goes through every attribute that it is given, even an empty one.
    if (style) element.style = style;
    if (ref) element.ref = ref;
    if (dir) element.dir = dir;
    if (hidden) element["aria-hidden"] = true;
    if (label) element["aria-label"] = label;
    if (testID) element["data-testid"] = testID;
    if (role) element.role = role;
    if (role === "heading") element["aria-level"] = props["aria-level"] ?? 1;
    return <div {...element} />;
};

export const View = props =>
    hasOnly(VIEW_PROPS, props) ? plain("view", props.style, props) : <FullView {...props} />;

/** A browser makes room for its keyboard by itself. */
export const KeyboardAvoidingView = ({ behavior: _, ...props }) => <View {...props} />;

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
