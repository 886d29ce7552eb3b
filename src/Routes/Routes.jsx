import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { useElapsed } from "../Hooks";
import LinkOffer from "../Screens/signIn/LinkOffer";
import NewPassword from "../Screens/signIn/NewPassword";
import Opening from "../Screens/signIn/Opening";
import Welcome from "../Screens/signIn/Welcome";
import { useSession } from "../stores/session";
import { navigationRef } from "../stores/navigation";
import ShopRoutes from "./ShopRoutes";
import { loadOtherScreens, repeatOnceLoaded, useOtherScreens } from "./useOtherScreens";

const QUICK_OPENING_MS = 500;

const Businesses = () => {
    const { Businesses: Loaded } = useOtherScreens(0);
    return Loaded ? <Loaded /> : <Opening />;
};

const Stack = createNativeStackNavigator();
const ACCOUNT_SCREENS = { Opening, LinkOffer, Welcome, NewPassword, Businesses };
const FIXED_TITLE = { enabled: false };

/** The account screen that the session calls for, or null once a shop is ready. */
const stepOf = ({ started, link, user, offerPassword, businessId, ready, handedOver }) => {
    if (!started) return "Opening";
    if (link && ((user && !handedOver) || link.kind === "sign-in")) return "LinkOffer";
    if (!user || (handedOver && !businessId)) return "Welcome";
    if (offerPassword) return "NewPassword";
    if (!businessId) return "Businesses";
    return ready ? null : "Opening";
};

const Routes = () => {
    const step = useSession(stepOf);
    const isSlow = useElapsed(QUICK_OPENING_MS, step === "Opening");
    useEffect(() => {
        // A first visit fetches them now, while it still has the connection that it came by.
        if (step === "Welcome") loadOtherScreens();
    }, [step]);
    // Drawing a screen to wait at would only hold up a shop that opens at once.
    if (step === "Opening" && !isSlow) return null;
    return (
        <NavigationContainer
            key={step}
            ref={navigationRef}
            documentTitle={FIXED_TITLE}
            onUnhandledAction={repeatOnceLoaded}
        >
            {step ? (
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name={step} component={ACCOUNT_SCREENS[step]} />
                </Stack.Navigator>
            ) : (
                <ShopRoutes />
            )}
        </NavigationContainer>
    );
};

export default Routes;
