import { useRoute } from "@react-navigation/native";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, sizes, space } from "../../Config/theme";
import { paddedAbove, styleBy } from "../layout/sharedStyles";
import Footer from "./Footer";
import Header from "./Header";
import Scroller from "./Scroller";
import StatusStrips from "./StatusStrips";
import Toast from "../sheets/Toast";

const paddedLeft = styleBy(paddingLeft => ({ paddingLeft }));
const paddedRight = styleBy(paddingRight => ({ paddingRight }));

/**
 * The frame of every screen in a shop. `top` and `footer` stay put while the rest scrolls. A `wide`
 * page that does its own scrolling takes a tablet's whole width.
 */
const Page = ({ top, footer, form, scroll = true, children, ...header }) => {
    const { name } = useRoute();
    const insets = useSafeAreaInsets();
    const sides = [paddedLeft(insets.left), paddedRight(insets.right)];
    return (
        <KeyboardAvoidingView
            testID={`screen ${name}`}
            behavior="padding"
            style={[styles.page, form && styles.form]}
        >
            <View style={[styles.bar, sides, paddedAbove(insets.top)]}>
                <Header {...header} />
            </View>
            <StatusStrips />
            <View style={[styles.fill, sides]}>
                {top && <View style={styles.top}>{top}</View>}
                {scroll ? (
                    <Scroller
                        form={form}
                        contentContainerStyle={[styles.content, form && styles.fields]}
                    >
                        {children}
                    </Scroller>
                ) : (
                    <View style={[styles.fill, !header.wide && styles.column]}>{children}</View>
                )}
                <Toast />
            </View>
            <Footer inset={insets.bottom}>{footer}</Footer>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    form: { backgroundColor: colors.surface },
    bar: { backgroundColor: colors.primary },
    fill: { flex: 1 },
    column,
    top: {
        ...column,
        paddingHorizontal: space.md,
        paddingTop: space.ms,
        paddingBottom: space.xs,
        gap: space.sm,
    },
    content: { ...column, padding: space.md, paddingBottom: space.lg, gap: space.ms },
    // The last field can scroll clear of a toast.
    fields: { gap: space.md, paddingBottom: sizes.emblem },
});

export default Page;
