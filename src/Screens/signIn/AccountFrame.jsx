import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Column, Gradient, Icon, Row, Text, TintedIcon } from "../../Components";
import Toast from "../../Components/sheets/Toast";
import { colors, gradients, radii, shadows, sizes, space } from "../../Config/theme";

/** The white card on blue that holds every screen before a shop is open. */
const AccountFrame = ({ icon = "storefront-outline", hue, title, hint, children }) => {
    const { t } = useTranslation("account");
    const { name } = useRoute();
    return (
        <Gradient colors={gradients.welcome} style={styles.fill}>
            <KeyboardAvoidingView testID={`screen ${name}`} behavior="padding" style={styles.fill}>
                <SafeAreaView style={styles.fill}>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.centre}
                    >
                        <View style={styles.card}>
                            <Column align="center" gap="xs">
                                <TintedIcon gradient icon={icon} hue={hue} />
                                <Text role="heading" variant="title" tone="blue" align="center">
                                    {title}
                                </Text>
                                {Boolean(hint) && (
                                    <Text tone="muted" align="center">
                                        {hint}
                                    </Text>
                                )}
                            </Column>
                            {children}
                        </View>
                        <Row gap="xs" style={styles.promise}>
                            <Icon name="shield-check-outline" size="sm" tone="white" />
                            <Text variant="caption" tone="white">
                                {t("promise")}
                            </Text>
                        </Row>
                    </ScrollView>
                </SafeAreaView>
            </KeyboardAvoidingView>
            <Toast top />
        </Gradient>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    centre: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: space.ms,
        padding: space.md,
    },
    card: {
        width: "100%",
        maxWidth: sizes.dialog,
        gap: space.ms,
        padding: space.lg,
        borderRadius: radii.lg,
        backgroundColor: colors.surface,
        ...shadows.dialog,
    },
    promise: {
        paddingHorizontal: space.ms,
        paddingVertical: space.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.primaryDeep,
    },
});

export default AccountFrame;
