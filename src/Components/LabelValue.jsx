import Beside from "./Beside";
import Text from "./Text";

const LabelValue = ({ label, value, tone, strong }) => (
    <Beside
        share="33%"
        align="flex-start"
        figure={
            <Text figure variant={strong ? "amount" : "label"} tone={tone} align="right">
                {value}
            </Text>
        }
    >
        <Text variant={strong ? "name" : "body"} tone={strong ? "text" : "muted"}>
            {label}
        </Text>
    </Beside>
);

export default LabelValue;
