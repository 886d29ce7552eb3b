import glyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import { memo } from "react";
import { Text } from "react-native";
import { icons } from "../../Config/theme";
import { inked, styleBy } from "../layout/sharedStyles";

const sized = styleBy(size => ({ fontFamily: "MaterialDesignIcons", fontSize: icons[size] }));

/** Decoration only: the control around it carries the label. */
const Icon = ({ name, size = "lg", tone = "muted" }) => (
    <Text
        aria-hidden
        selectable={false}
        allowFontScaling={false}
        style={[sized(size), inked(tone)]}
    >
        {name in glyphs ? String.fromCodePoint(glyphs[name]) : name && "?"}
    </Text>
);

export default memo(Icon);
