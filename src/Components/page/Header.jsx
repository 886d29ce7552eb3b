import { DrawerActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { translate } from "../../Config/i18n";
import { column, sizes, space } from "../../Config/theme";
import IconButton from "../buttons/IconButton";
import { scaled } from "../layout/scaled";
import { styleBy } from "../layout/sharedStyles";
import ListRow from "../lists/ListRow";
import Sheet from "../sheets/Sheet";
import SyncBadge from "./SyncBadge";
import Text from "../display/Text";
import { useLockAction } from "./useLockAction";

const asWideAs = styleBy(icons => ({ width: icons * sizes.target }));

/**
 * `actions` are icons, and `more` the rarer ones, behind a menu: each is `{ icon, label, onPress }`,
 * or falsy. A `bare` header has only its titles.
 */
const Header = ({ title, subtitle, menu, actions = [], more = [], wide, bare, onBack }) => {
    const navigation = useNavigation();
    const [showsMore, setShowsMore] = useState(false);
    const rare = more.filter(Boolean);
    const opensMore = rare.length > 0 && {
        icon: "dots-vertical",
        label: translate("counter:moreActions"),
        onPress: () => setShowsMore(true),
    };
    const shown = [...actions, useLockAction(), opensMore].filter(Boolean);
    const room = useWindowDimensions().width - (shown.length + 1) * sizes.target;
    // Room is kept for the badge's words, so that the page does not jump when they appear.
    const stacked = shown.length > 0 && room < scaled(sizes.titleAndBadge);
    // Beside three icons, a centred title would have no room.
    const align = menu || stacked || shown.length > 1 ? "left" : "center";
    const titles = (
        <View style={[styles.titles, stacked && styles.ownLine]}>
            <Text
                role="heading"
                variant="name"
                tone="white"
                align={align}
                lines={menu || subtitle ? 1 : 2}
            >
                {title}
            </Text>
            {Boolean(subtitle) && (
                <Text variant="caption" tone="white" align={align} lines={1}>
                    {subtitle}
                </Text>
            )}
        </View>
    );

    if (bare) return <View style={[styles.header, styles.column]}>{titles}</View>;

    return (
        <View style={[styles.header, !wide && styles.column, stacked && styles.stacked]}>
            {menu ? (
                <IconButton
                    icon="menu"
                    tone="white"
                    label={translate("menu.open")}
                    onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
                />
            ) : (
                <IconButton
                    icon="arrow-left"
                    tone="white"
                    label={translate("back")}
                    onPress={onBack ?? navigation.goBack}
                />
            )}
            {align === "center" && <View style={[styles.counterweight, asWideAs(shown.length)]} />}
            {stacked ? <View style={styles.titles} /> : titles}
            <SyncBadge />
            {shown.map(action => (
                <IconButton key={action.icon} tone="white" {...action} />
            ))}
            {stacked && titles}
            {showsMore && (
                <Sheet title={opensMore.label} onClose={() => setShowsMore(false)}>
                    {rare.map(({ icon, label, danger, onPress }) => (
                        <ListRow
                            key={label}
                            icon={icon}
                            hue={danger ? "red" : "blue"}
                            label={label}
                            title={label}
                            onPress={() => {
                                setShowsMore(false);
                                onPress();
                            }}
                        />
                    ))}
                </Sheet>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        minHeight: sizes.header,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: space.sm,
    },
    column,
    // Centres the title against the actions, and is the first to give way to a long one.
    counterweight: { flexShrink: 10000 },
    titles: { flexGrow: 1, flexShrink: 1, padding: space.xs },
    stacked: { flexWrap: "wrap" },
    ownLine: { width: "100%", paddingHorizontal: space.sm },
});

export default Header;
