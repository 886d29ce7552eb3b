import { useFormat } from "../../Hooks/useFormat";
import QuantityField from "./QuantityField";

const AmountField = props => <QuantityField prefix={useFormat().symbol} {...props} />;

export default AmountField;
