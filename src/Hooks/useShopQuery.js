import { useNavigation } from "@react-navigation/native";
import {
    keepPreviousData,
    useInfiniteQuery,
    useQuery,
    useQueryClient,
} from "@tanstack/react-query";
import { useEffect, useId, useMemo } from "react";
import { answerAhead, numberOf } from "../stores/readAhead";
import { useShop } from "./useShop";

// A covered screen reads nothing until it is shown again. Its answer may be old by then, so each
// caller has a key of its own, and no form starts from another screen's copy.
const useReading = (read, args) => {
    const id = useId();
    const client = useQueryClient();
    // Not useIsFocused, which would draw the whole screen again as it is covered and uncovered.
    const navigation = useNavigation();
    useEffect(() => {
        let wasCovered = !navigation.isFocused();
        const readAgain = () =>
            wasCovered &&
            client.invalidateQueries({ queryKey: [id], type: "active" }, { cancelRefetch: false });
        const stops = [
            navigation.addListener("blur", () => (wasCovered = true)),
            navigation.addListener("focus", readAgain),
        ];
        return () => stops.forEach(stop => stop());
    }, [client, id, navigation]);
    return {
        queryKey: [id, read ? numberOf(read) : 0, ...args],
        enabled: () => Boolean(read) && navigation.isFocused(),
        refetchOnMount: false,
    };
};

const useAnswer = (read, args, options) => {
    const shop = useShop();
    return useQuery({
        ...useReading(read, args),
        ...options,
        initialData: () => answerAhead(read, args),
        queryFn: async () => (await read(shop, ...args)) ?? null,
    });
};

/** Keeps `read(shop, ...args)` current. `read` is a module-level function, or falsy to read nothing. */
export const useShopQuery = (read, ...args) => useAnswer(read, args);

/** Like `useShopQuery`, but the last answer stays on screen while the arguments change. */
export const useSteadyQuery = (read, ...args) =>
    useAnswer(read, args, { placeholderData: keepPreviousData });

/** For `read(shop, { ...params, offset })` that answers { items, next }. `first` is its first page. */
export const usePagedQuery = (read, params = {}) => {
    const shop = useShop();
    const query = useInfiniteQuery({
        ...useReading(read, [params]),
        queryFn: ({ pageParam }) => read(shop, { ...params, offset: pageParam }),
        initialPageParam: 0,
        initialData: () => {
            const first = answerAhead(read, [{ ...params, offset: 0 }]);
            return first && { pages: [first], pageParams: [0] };
        },
        getNextPageParam: page => page.next,
        placeholderData: keepPreviousData,
    });
    const { data, error, isPending, isPlaceholderData, refetch } = query;
    const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);
    const loadMore = async () => {
        // Asking during a refresh joins it, so the next page is asked for once that has ended.
        if (query.isRefetching) await query.fetchNextPage({ cancelRefetch: false });
        if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
    };
    return { items, first: data?.pages[0], error, isPending, isPlaceholderData, refetch, loadMore };
};
