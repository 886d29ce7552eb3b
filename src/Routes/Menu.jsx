import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Footer, Gradient, ListRow, LocationSwitcher, Text } from "../Components";
import { dotted, spoken } from "../Config/phrases";
import { colors, gradients, hues, radii, space, strokes } from "../Config/theme";
import { useShop } from "../Hooks";
import { useOpener } from "../Screens/useOpener";
import { navigationRef } from "../stores/navigation";
import { confirmSignOut, switchBusiness } from "../stores/signIn";
import { useSession } from "../stores/session";
import { isOpenTo, MENU } from "./menuEntries";
import { useOtherScreens } from "./useOtherScreens";

const Menu = ({ navigation }) => {
    const { t } = useTranslation("counter");
    const insets = useSafeAreaInsets();
    const shop = useShop();
    const email = useSession(session => session.user?.email);
    const { isHandedOver } = shop.counter;
    const who = isHandedOver
        ? dotted(t("staff.one"), shop.nameOf(shop.member))
        : dotted(t(`roles.${shop.member.role}`), email);
    const entries = MENU.filter(
        entry => isOpenTo(shop, entry) && (!entry.isUsedBy || entry.isUsedBy(shop)),
    );
    // The menu opens from Home alone, so every entry is one step from it.
    const opener = useOpener((name, params) => {
        navigation.closeDrawer();
        if (name !== "Home") navigationRef.navigate(name, params);
    });
    if (!useOtherScreens(0).SCREENS) return null;

    return (
        <View role="navigation" style={styles.menu}>
            <Gradient
                colors={gradients.drawer}
                style={[styles.banner, { paddingTop: insets.top + space.md }]}
            >
                <Text variant="title" tone="white" lines={2}>
                    {shop.business.name}
                </Text>
                <Text variant="caption" tone="white" lines={1}>
                    {who}
                </Text>
            </Gradient>
            <ScrollView contentContainerStyle={styles.entries}>
                <LocationSwitcher />
                {entries.map(entry => (
                    <ListRow
                        key={entry.key}
                        gradient
                        icon={entry.icon}
                        hue={entry.hue}
                        label={spoken(t(`menu.${entry.key}.label`), t(`menu.${entry.key}.hint`))}
                        title={t(`menu.${entry.key}.label`)}
                        subtitle={t(`menu.${entry.key}.hint`)}
                        {...opener(entry.name, entry.params)}
                        style={[styles.entry, entry.name === "Home" && styles.current]}
                    />
                ))}
                {!isHandedOver && (
                    <Button
                        small
                        kind="text"
                        icon="swap-horizontal"
                        title={t("menu.switchBusiness")}
                        onPress={switchBusiness}
                    />
                )}
            </ScrollView>
            <Footer inset={insets.bottom}>
                {!isHandedOver && (
                    <Button
                        pill
                        kind="tint"
                        hue="red"
                        icon="logout"
                        title={t("signOut")}
                        onPress={confirmSignOut}
                    />
                )}
            </Footer>
        </View>
    );
};

const styles = StyleSheet.create({
    menu: { flex: 1, backgroundColor: colors.surface },
    banner: {
        padding: space.md,
        borderBottomLeftRadius: radii.md,
        borderBottomRightRadius: radii.md,
    },
    entries: { padding: space.ms, gap: space.sm },
    entry: {
        padding: space.sm,
        borderRadius: radii.md,
        borderWidth: strokes.thin,
        borderColor: colors.divider,
        backgroundColor: colors.wash,
    },
    current: { borderColor: colors.activeBorder, backgroundColor: hues.blue.tint },
});

export default Menu;
