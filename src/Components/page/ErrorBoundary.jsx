import { Component } from "react";
import { StyleSheet, View } from "react-native";
import i18next from "../../Config/i18n";
import { colors } from "../../Config/theme";
import EmptyState from "../lists/EmptyState";

/** `onReset` may lead away from the screen that failed. */
class ErrorBoundary extends Component {
    state = { failed: false };

    static getDerivedStateFromError = () => ({ failed: true });

    reset = () => {
        this.props.onReset?.();
        this.setState({ failed: false });
    };

    render() {
        if (!this.state.failed) return this.props.children;
        return (
            <View style={styles.frame}>
                <EmptyState
                    icon="alert-circle-outline"
                    hue="red"
                    title={i18next.t("crashed")}
                    hint={i18next.t("crashedHint")}
                    action={{ title: i18next.t("back"), onPress: this.reset }}
                />
            </View>
        );
    }
}

const styles = StyleSheet.create({
    frame: { flex: 1, justifyContent: "center", backgroundColor: colors.surface },
});

export default ErrorBoundary;
