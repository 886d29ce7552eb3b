import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { memo } from "react";
import { icons, inkOf } from "../../Config/theme";

/** Decoration only: the control around it carries the label. */
const Icon = ({ name, size = "lg", tone = "muted" }) => (
    <MaterialDesignIcons
        aria-hidden
        selectable={false}
        name={name}
        size={icons[size]}
        color={inkOf(tone)}
    />
);

export default memo(Icon);
