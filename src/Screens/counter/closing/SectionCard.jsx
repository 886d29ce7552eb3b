import { Card, LabelValue } from "../../../Components";

/** One of the sections that Paper/close.js describes. */
const SectionCard = ({ title, pairs }) => (
    <Card title={title}>
        {pairs.map((pair, n) => (
            <LabelValue key={n} {...pair} />
        ))}
    </Card>
);

export default SectionCard;
