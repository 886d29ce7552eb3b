import { FlashList } from "@shopify/flash-list";
import { Fragment, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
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
// A phone shows about this many rows. Each batch of FlashList's first rows costs a layout.
const SCREENFUL = 7;
const ONE_BATCH = { initialDrawBatchSize: SCREENFUL };
const NONE = [];

/**
 * Shows the result of `usePagedQuery`, or plain `items`. FlashList draws and measures its rows several
 * times before it shows any, so the first screenful stands in its header, and is drawn once.
 */
const PagedList = ({
    query,
    items = query.items,
    renderItem,
    keyOf = idOf,
    header,
    footer,
    empty,
    separator: Separator = Gap,
    numColumns = 1,
    ListHeaderComponent: bareHeader,
    ListEmptyComponent: ownPlaceholder,
    ...rest
}) => {
    const list = useRef(null);
    // The rows in sight are shown first, and those kept ready for scrolling are drawn after them.
    const drawsAhead = useAfterwards(items.length > 0);
    const [hasRoomLeft, setRoomLeft] = useState(false);
    const [hasScrolled, setScrolled] = useState(false);
    const leading = numColumns === 1 ? SCREENFUL : 0;
    const all = query?.error ? NONE : items;
    const further = useMemo(() => all.slice(leading), [all, leading]);
    const drawsFurther = drawsAhead || hasRoomLeft || leading === 0;
    const isPatient = usePatience(query?.isPending);
    useLayoutEffect(() => {
        if (drawsFurther || isPatient || further.length === 0) return;
        setRoomLeft(list.current.getFirstItemOffset() < list.current.getWindowSize().height);
    }, [drawsFurther, isPatient, further]);
    const replacing = query?.isPlaceholderData;
    useEffect(() => {
        if (replacing && list.current?.getAbsoluteLastScrollOffset() > 0)
            list.current.scrollToTop({ animated: false });
    }, [replacing]);
    if (isPatient) return null;
    const placeholder = () => {
        if (all.length > 0) return null;
        if (ownPlaceholder !== undefined) return ownPlaceholder;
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
            data={drawsFurther ? further : NONE}
            numColumns={numColumns}
            renderItem={({ item, index }) => renderItem(item, leading + index)}
            keyExtractor={(item, index) => keyOf(item, leading + index)}
            ItemSeparatorComponent={Separator}
            ListHeaderComponent={
                <>
                    {bareHeader}
                    {Boolean(header) && (
                        <Column gap="ms" style={styles.header}>
                            {header}
                        </Column>
                    )}
                    {all.slice(0, leading).map((item, index) => (
                        <Fragment key={keyOf(item, index)}>
                            {renderItem(item, index)}
                            {Separator && index < all.length - 1 && <Separator />}
                        </Fragment>
                    ))}
                </>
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
            onScroll={() => setScrolled(true)}
            // Beneath the leading rows, FlashList draws a screenful ahead in any case.
            drawDistance={(leading ? hasScrolled : drawsAhead) ? sizes.drawAhead : 0}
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
