import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { translate } from "../../Config/i18n";
import { sizes, space } from "../../Config/theme";
import { useAfterwards } from "../../Hooks/useAfterwards";
import { usePatience } from "../../Hooks/usePatience";
import Column from "../layout/Column";
import EmptyState from "./EmptyState";
import ErrorState from "../page/ErrorState";
import Loading from "../page/Loading";

const Gap = () => <View style={styles.gap} />;
const idOf = (item, index) => String(item.id ?? index);
// A new search replaces the rows, so there is no position to keep.
const NO_ANCHOR = { disabled: true };
// Each batch of the first rows costs a layout, and a phone shows about this many.
const ONE_BATCH = { initialDrawBatchSize: 8 };

/** Shows the result of `usePagedQuery`, or plain `items`. */
const PagedList = ({
    query,
    items = query.items,
    renderItem,
    keyOf = idOf,
    header,
    footer,
    empty,
    separator = Gap,
    ...rest
}) => {
    const list = useRef(null);
    // The rows in sight are shown first, and those kept ready for scrolling are drawn after them.
    const drawsAhead = useAfterwards(items.length > 0);
    const replacing = query?.isPlaceholderData;
    useEffect(() => {
        if (replacing && list.current?.getAbsoluteLastScrollOffset() > 0)
            list.current.scrollToTop({ animated: false });
    }, [replacing]);
    if (usePatience(query?.isPending)) return null;
    const placeholder = () => {
        if (query?.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
        if (query?.isPending) return <Loading />;
        return (
            <EmptyState
                {...(empty || { title: translate("noMatches"), hint: translate("noMatchesHint") })}
            />
        );
    };
    return (
        <FlashList
            ref={list}
            data={query?.error ? [] : items}
            renderItem={({ item, index }) => renderItem(item, index)}
            keyExtractor={keyOf}
            ItemSeparatorComponent={separator}
            ListHeaderComponent={
                header ? (
                    <Column gap="ms" style={styles.header}>
                        {header}
                    </Column>
                ) : null
            }
            ListFooterComponent={
                footer ? (
                    <Column gap="ms" style={styles.footer}>
                        {footer}
                    </Column>
                ) : null
            }
            ListEmptyComponent={placeholder()}
            onEndReached={query?.loadMore}
            onEndReachedThreshold={1}
            drawDistance={drawsAhead ? sizes.drawAhead : 0}
            overrideProps={ONE_BATCH}
            maintainVisibleContentPosition={NO_ANCHOR}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            tabIndex={0}
            {...rest}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingTop: space.ms, paddingBottom: space.lg },
    gap: { height: space.sm },
    header: { paddingBottom: space.ms },
    footer: { paddingTop: space.ms },
});

export default PagedList;
