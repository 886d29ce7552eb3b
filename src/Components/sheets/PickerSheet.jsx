import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../Config/theme";
import { usePagedQuery } from "../../Hooks/useShopQuery";
import Button from "../buttons/Button";
import Divider from "../layout/Divider";
import PagedList from "../lists/PagedList";
import PickerRow from "../lists/PickerRow";
import SearchBox from "../fields/SearchBox";
import Sheet from "./Sheet";

const byName = item => ({ title: item.name });

const OpenPicker = ({
    title,
    search,
    params,
    describe = byName,
    selectedId,
    onPick,
    onClose,
    onAdd,
    addLabel,
    empty,
    children,
}) => {
    const { t } = useTranslation();
    const [text, setText] = useState("");
    const query = usePagedQuery(search, { ...params, query: text });
    const pick = item => {
        onClose();
        onPick(item);
    };
    return (
        <Sheet
            scroll={false}
            title={title}
            onClose={onClose}
            footer={
                onAdd && (
                    <Button
                        kind="tint"
                        icon="plus"
                        title={addLabel ?? t("add")}
                        onPress={() => onAdd(text.trim())}
                    />
                )
            }
        >
            <View style={styles.search}>
                <SearchBox autoFocus value={text} onChange={setText} />
            </View>
            <PagedList
                query={query}
                separator={Divider}
                empty={!text && empty}
                renderItem={item => (
                    <PickerRow
                        {...describe(item)}
                        selected={item.id === selectedId}
                        onPress={() => pick(item)}
                    />
                )}
            />
            {children}
        </Sheet>
    );
};

/** Searches a whole list, a page at a time, through `search(shop, { ...params, query, offset })`. */
const PickerSheet = ({ visible = true, ...picker }) =>
    visible ? <OpenPicker {...picker} /> : null;

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingTop: space.xs } });

export default PickerSheet;
