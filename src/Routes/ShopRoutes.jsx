import { createDrawerNavigator, useDrawerStatus } from "@react-navigation/drawer";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StyleSheet } from "react-native";
import { ErrorBoundary } from "../Components";
import { translate } from "../Config/i18n";
import { colors, sizes } from "../Config/theme";
import { useShop } from "../Hooks";
import Lock from "../Screens/counter/Lock";
import HOME from "../Screens/home/screens";
import { useStockAlerts } from "../Screens/stock/useStockAlerts";
import Menu from "./Menu";
import { isOpenTo } from "./menuEntries";
import { useOtherScreens } from "./useOtherScreens";

const HOME_FIRST_MS = 1000;

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

const guarded = ({ children, navigation }) => (
    <ErrorBoundary onReset={() => navigation.canGoBack() && navigation.goBack()}>
        {children}
    </ErrorBoundary>
);

const ShopStack = () => {
    const shop = useShop();
    const { SCREENS = HOME } = useOtherScreens(HOME_FIRST_MS);
    return (
        <Stack.Navigator
            initialRouteName="Home"
            screenOptions={{ headerShown: false }}
            screenLayout={guarded}
        >
            {SCREENS.filter(screen => isOpenTo(shop, screen)).map(({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Navigator>
    );
};

// A closed drawer is only moved aside, where a keyboard or a screen reader could still reach it.
const MenuWhenOpen = props => (useDrawerStatus() === "open" ? <Menu {...props} /> : null);

const ShopRoutes = () => {
    const { counter } = useShop();
    useStockAlerts();
    return (
        <Drawer.Navigator
            drawerContent={props => !counter.isLocked && <MenuWhenOpen {...props} />}
            screenOptions={{
                headerShown: false,
                drawerType: "front",
                // The edge belongs to the system's back gesture.
                swipeEnabled: false,
                overlayColor: colors.scrim,
                overlayAccessibilityLabel: translate("menu.close"),
                drawerStyle: styles.drawer,
            }}
        >
            {/* Locking drops every screen, with what it has read. The next person starts at Home. */}
            {counter.isLocked ? (
                <Drawer.Screen name="Lock" component={Lock} />
            ) : (
                <Drawer.Screen name="Shop" component={ShopStack} />
            )}
        </Drawer.Navigator>
    );
};

const styles = StyleSheet.create({
    drawer: { width: sizes.drawer, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});

export default ShopRoutes;
