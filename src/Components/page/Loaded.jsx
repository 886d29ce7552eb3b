import { translate } from "../../Config/i18n";
import EmptyState from "../lists/EmptyState";
import ErrorState from "./ErrorState";
import Loading from "./Loading";

/** Draws `children(data)` once the query has its answer. */
const Loaded = ({ query, children }) => {
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query.data === undefined) return <Loading />;
    if (query.data === null)
        return <EmptyState icon="file-question-outline" title={translate("missing")} />;
    return children(query.data);
};

export default Loaded;
