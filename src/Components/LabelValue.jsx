import { StyleSheet } from "react-native";
import Row from "./Row";
import Text from "./Text";

const LabelValue = ({ label, value, tone, strong }) => (
    <Row spread gap="md" align="flex-start">
        <Text
            variant={strong ? "name" : "body"}
            tone={strong ? "text" : "muted"}
            style={styles.label}
        >
            {label}
        </Text>
        <Text variant={strong ? "amount" : "label"} tone={tone} align="right" style={styles.value}>
            {value}
        </Text>
    </Row>
);

const styles = StyleSheet.create({ label: { flex: 1, minWidth: 0 }, value: { maxWidth: "65%" } });

export default LabelValue;
