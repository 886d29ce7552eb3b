import { Card, Divider, LabelValue } from "../../Components";
import { Fragment } from "react";
import { useFormat } from "../../Hooks";

/** A card of `{ label, amount, total? }` lines. A total stands out under a rule, in red if negative. */
const Sums = ({ title, lines, children }) => {
    const format = useFormat();
    return (
        <Card title={title}>
            {lines.filter(Boolean).map(({ label, amount, total }, index) => (
                <Fragment key={index}>
                    {total && <Divider />}
                    <LabelValue
                        label={label}
                        value={format.money(amount)}
                        strong={total}
                        tone={total && amount < 0 ? "red" : undefined}
                    />
                </Fragment>
            ))}
            {children}
        </Card>
    );
};

export default Sums;
