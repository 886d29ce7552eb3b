import { Children, Fragment } from "react";
import { Card, Divider } from "../../Components";

/** A card of rows with a rule between them. */
const RowGroup = ({ title, children }) => (
    <Card title={title}>
        {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <Divider />}
                {row}
            </Fragment>
        ))}
    </Card>
);

export default RowGroup;
