import Pill from "./Pill";
import Row from "../layout/Row";

/** A wrapping row of pills, less the falsy ones. With none left it takes no room. */
const Pills = ({ pills }) => {
    const shown = pills.filter(Boolean);
    if (shown.length === 0) return null;
    return (
        <Row wrap gap="xs">
            {shown.map(pill => (
                <Pill key={pill.text} {...pill} />
            ))}
        </Row>
    );
};

export default Pills;
