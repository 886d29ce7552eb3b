import { StyleSheet } from "react-native";
import Beside from "../layout/Beside";
import Text from "./Text";

const LabelValue = ({ label, value, tone, strong }) => (
    <Beside
        align="flex-start"
        figure={
            <Text
                figure
                variant={strong ? "amount" : "label"}
                tone={tone}
                align="right"
                style={styles.value}
            >
                {value}
            </Text>
        }
    >
        <Text variant={strong ? "name" : "body"} tone={strong ? "text" : "muted"}>
            {label}
        </Text>
    </Beside>
);

// A long email address or reference has no space to wrap at.
const styles = StyleSheet.create({ value: { maxWidth: "100%" } });

export default LabelValue;
