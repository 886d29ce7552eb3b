import Loaded from "./Loaded";
import Page from "./Page";

/** For a screen whose `children(data)` is a whole Page: keeps a header while there is no data. */
const LoadedPage = ({ query, title, children }) =>
    query.data ? (
        children(query.data)
    ) : (
        <Page title={title}>
            <Loaded query={query} />
        </Page>
    );

export default LoadedPage;
