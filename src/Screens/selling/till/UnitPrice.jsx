import { Amount } from "../../../Components";

/** Orange once the cashier has changed it. */
const UnitPrice = ({ unitPrice, listPrice = unitPrice }) => (
    <Amount
        value={unitPrice}
        variant="amount"
        tone={unitPrice === listPrice ? "green" : "orange"}
    />
);

export default UnitPrice;
