import "./Config/i18n";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform, StatusBar, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import TapShield from "./Components/buttons/TapShield";
import ErrorBoundary from "./Components/page/ErrorBoundary";
import Messages from "./Components/sheets/Messages";
import { ShopProvider } from "./Hooks/useShop";
import Routes from "./Routes/Routes";
import Easel from "./Screens/printing/Easel";
import { useMessages } from "./stores/messages";
import { queryClient } from "./stores/queries";
import { startApp } from "./stores/startUp";

/** A phone hides what lies under a modal from screen readers by itself. A browser must be told. */
const Beneath = ({ children }) => {
    const covered = useMessages(
        ({ layers, dialog }) => Platform.OS === "web" && (layers.length > 0 || dialog !== null),
    );
    return (
        <View aria-hidden={covered} style={styles.fill}>
            {children}
        </View>
    );
};

const App = ({ hasStarted }) => {
    useEffect(() => (hasStarted ? undefined : startApp()), [hasStarted]);

    return (
        <GestureHandlerRootView style={styles.fill}>
            <SafeAreaProvider>
                <QueryClientProvider client={queryClient}>
                    <ShopProvider>
                        <StatusBar barStyle="light-content" />
                        <Beneath>
                            <ErrorBoundary>
                                <Routes />
                            </ErrorBoundary>
                        </Beneath>
                        <Easel />
                        <Messages />
                        <TapShield />
                    </ShopProvider>
                </QueryClientProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default App;
