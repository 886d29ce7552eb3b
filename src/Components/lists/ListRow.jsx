import { StyleSheet, View } from "react-native";
import { sizes, space } from "../../Config/theme";
import Beside from "../layout/Beside";
import Icon from "../display/Icon";
import Text from "../display/Text";
import TintedIcon from "../display/TintedIcon";
import Touchable from "../buttons/Touchable";

const ListRow = ({
    title,
    subtitle,
    icon,
    avatar,
    hue,
    gradient,
    value,
    valueTone,
    valueCaption,
    right,
    onPress,
    chevron = Boolean(onPress),
    style,
    ...rest
}) => {
    const Frame = onPress ? Touchable : View;
    const figure = Boolean(value || valueCaption) && (
        <>
            <Text figure variant="strong" tone={valueTone} align="right">
                {value}
            </Text>
            {Boolean(valueCaption) && (
                <Text variant="caption" tone="muted" align="right">
                    {valueCaption}
                </Text>
            )}
        </>
    );
    return (
        <Frame style={[styles.row, style]} {...(onPress && { onPress })} {...rest}>
            {Boolean(icon || avatar) && (
                <TintedIcon icon={icon} name={title} hue={hue} gradient={gradient} />
            )}
            <Beside figure={figure} style={styles.middle}>
                <Text variant="strong">{title}</Text>
                {Boolean(subtitle) && (
                    <Text variant="caption" tone="muted" lines={5}>
                        {subtitle}
                    </Text>
                )}
            </Beside>
            {right}
            {chevron && (
                <View style={styles.chevron}>
                    <Icon name="chevron-right" size="md" />
                </View>
            )}
        </Frame>
    );
};

const styles = StyleSheet.create({
    row: { minHeight: sizes.target, flexDirection: "row", alignItems: "center", gap: space.ms },
    middle: { flex: 1 },
    chevron: { marginLeft: -space.sm, marginRight: -space.xs },
});

export default ListRow;
