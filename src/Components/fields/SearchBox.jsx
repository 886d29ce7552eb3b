import { translate } from "../../Config/i18n";
import IconButton from "../buttons/IconButton";
import TextField from "./TextField";

const SearchBox = ({ label, value, onChange, right, ...input }) => {
    return (
        <TextField
            hideLabel
            kind="code"
            icon="magnify"
            role="searchbox"
            enterKeyHint="search"
            autoComplete="off"
            label={label ?? translate("search")}
            placeholder={label ?? translate("search")}
            value={value}
            onChange={onChange}
            right={
                value ? (
                    <IconButton
                        icon="close-circle"
                        label={translate("clearSearch")}
                        onPress={() => onChange("")}
                    />
                ) : (
                    right
                )
            }
            {...input}
        />
    );
};

export default SearchBox;
