import { Notice } from "../../Components";
import { useSyncStatus } from "../../Hooks";

/** Says so before a form is filled in. The buttons stay live, since the connection may be back. */
const NeedsConnection = ({ text }) => {
    const { offline } = useSyncStatus();
    return <Notice hue="orange" icon="cloud-off-outline" text={offline && text} />;
};

export default NeedsConnection;
