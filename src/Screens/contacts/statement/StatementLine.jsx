import { memo } from "react";
import RowCard from "../RowCard";
import LedgerRow from "./LedgerRow";

const StatementLine = ({ line, party }) => (
    <RowCard stripe={line.mistaken ? "grey" : line.amount > 0 ? "orange" : "green"}>
        <LedgerRow line={line} party={party} />
    </RowCard>
);

export default memo(StatementLine);
