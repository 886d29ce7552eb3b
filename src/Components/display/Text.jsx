import { Text as NativeText } from "react-native";
import OneLine from "../../Device/OneLine";
import { inked, textAligned, typeFace } from "../layout/sharedStyles";

const FIGURE_VARIANTS = ["display", "amount"];
// An amount has no breaking space. Anything longer is a link or an address, which may wrap.
const UNBREAKABLE = /^[^ \n]{1,30}$/;

/** A `figure` is never broken or cut short: where it does not fit, it is drawn smaller. */
const Text = ({
    variant = "body",
    figure = FIGURE_VARIANTS.includes(variant),
    tone = "text",
    align,
    lines,
    style,
    children,
    ...rest
}) => {
    const shared = {
        maxFontSizeMultiplier: 2,
        style: [typeFace(variant), inked(tone), textAligned(align), style],
        ...rest,
    };
    return figure && UNBREAKABLE.test(children) ? (
        <OneLine {...shared}>{children}</OneLine>
    ) : (
        <NativeText numberOfLines={lines} {...shared}>
            {children}
        </NativeText>
    );
};

export default Text;
