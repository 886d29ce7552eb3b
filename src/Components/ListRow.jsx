import { StyleSheet, View } from "react-native";
import { sizes, space } from "../Config/theme";
import Column from "./Column";
import Icon from "./Icon";
import Text from "./Text";
import TintedIcon from "./TintedIcon";
import Touchable from "./Touchable";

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
    return (
        <Frame style={[styles.row, style]} {...(onPress && { onPress })} {...rest}>
            {Boolean(icon || avatar) && (
                <TintedIcon icon={icon} name={title} hue={hue} gradient={gradient} />
            )}
            <Column grow gap="xxs">
                <Text variant="strong" lines={2}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant="caption" tone="muted" lines={3}>
                        {subtitle}
                    </Text>
                )}
            </Column>
            {Boolean(value || valueCaption) && (
                <View style={styles.figure}>
                    <Text variant="strong" tone={valueTone} align="right">
                        {value}
                    </Text>
                    {Boolean(valueCaption) && (
                        <Text variant="caption" tone="muted" align="right">
                            {valueCaption}
                        </Text>
                    )}
                </View>
            )}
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
    figure: { maxWidth: "50%" },
    chevron: { marginLeft: -space.sm, marginRight: -space.xs },
});

export default ListRow;
