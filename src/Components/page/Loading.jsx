import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, space } from "../../Config/theme";
import Column from "../layout/Column";
import Text from "../display/Text";

const Loading = ({ text }) => {
    const { t } = useTranslation();
    return (
        <Column role="status" align="center" gap="ms" style={styles.frame}>
            <ActivityIndicator aria-hidden size="large" color={colors.primary} />
            <Text tone="muted" align="center">
                {text ?? t("loading")}
            </Text>
        </Column>
    );
};

const styles = StyleSheet.create({ frame: { padding: space.xl } });

export default Loading;
