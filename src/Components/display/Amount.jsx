import { useFormat } from "../../Hooks/useFormat";
import Text from "./Text";

const Amount = ({ value, ...text }) => (
    <Text figure variant="amount" {...text}>
        {useFormat().money(value)}
    </Text>
);

export default Amount;
