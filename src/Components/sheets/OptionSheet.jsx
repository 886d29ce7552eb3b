import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../Config/theme";
import { fold, wordsOf } from "../../Rules/search";
import Divider from "../layout/Divider";
import PagedList from "../lists/PagedList";
import PickerRow from "../lists/PickerRow";
import SearchBox from "../fields/SearchBox";
import Sheet from "./Sheet";

const MOST_WITHOUT_SEARCH = 8;

const SearchableOptions = ({ options, renderOption }) => {
    const [text, setText] = useState("");
    const words = wordsOf(text);
    const matches = options.filter(({ label, hint = "", keywords = "" }) =>
        words.every(word => fold(`${label} ${hint} ${keywords}`).includes(word)),
    );
    return (
        <>
            <View style={styles.search}>
                <SearchBox autoFocus value={text} onChange={setText} />
            </View>
            <PagedList
                items={matches}
                keyOf={option => String(option.value)}
                separator={Divider}
                renderItem={renderOption}
            />
        </>
    );
};

/** One choice from a list held in memory: [{ value, label, hint, icon, hue }]. */
const OptionSheet = ({ options, value, onChange, ...sheet }) => {
    const long = options.length > MOST_WITHOUT_SEARCH;
    const renderOption = option => (
        <PickerRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.hint}
            icon={option.icon}
            hue={option.hue}
            selected={option.value === value}
            onPress={() => {
                sheet.onClose();
                onChange(option.value);
            }}
        />
    );
    return (
        <Sheet scroll={!long} {...sheet}>
            {long ? (
                <SearchableOptions options={options} renderOption={renderOption} />
            ) : (
                <View>{options.map(renderOption)}</View>
            )}
        </Sheet>
    );
};

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingTop: space.xs } });

export default OptionSheet;
