import { useFormat } from "../Hooks/useFormat";
import Text from "./Text";

const Amount = ({ value, ...text }) => (
    <Text variant="amount" {...text}>
        {useFormat().money(value)}
    </Text>
);

export default Amount;
