import { DrawerActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { column, sizes, space } from "../Config/theme";
import IconButton from "./IconButton";
import SyncBadge from "./SyncBadge";
import Text from "./Text";

const Header = ({ title, subtitle, menu, actions = [], onBack }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const shown = actions.filter(Boolean);
    // Beside three icons, a centred title would have no room.
    const align = menu || shown.length > 1 ? "left" : "center";
    return (
        <View style={styles.header}>
            {menu ? (
                <IconButton
                    icon="menu"
                    tone="white"
                    label={t("menu.open")}
                    onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
                />
            ) : (
                <IconButton
                    icon="arrow-left"
                    tone="white"
                    label={t("back")}
                    onPress={onBack ?? navigation.goBack}
                />
            )}
            {align === "center" && (
                <View style={[styles.counterweight, { width: shown.length * sizes.target }]} />
            )}
            <View style={styles.titles}>
                <Text role="heading" variant="name" tone="white" align={align} lines={1}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant="caption" tone="white" align={align} lines={1}>
                        {subtitle}
                    </Text>
                )}
            </View>
            <SyncBadge />
            {shown.map(action => (
                <IconButton key={action.icon} tone="white" {...action} />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        ...column,
        minHeight: sizes.header,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: space.sm,
    },
    // Centres the title against the actions, and is the first to give way to a long one.
    counterweight: { flexShrink: 10000 },
    titles: { flexGrow: 1, flexShrink: 1, padding: space.xs },
});

export default Header;
