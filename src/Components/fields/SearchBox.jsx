import { useTranslation } from "react-i18next";
import IconButton from "../buttons/IconButton";
import TextField from "./TextField";

const SearchBox = ({ label, value, onChange, right, ...input }) => {
    const { t } = useTranslation();
    return (
        <TextField
            hideLabel
            kind="code"
            icon="magnify"
            role="searchbox"
            enterKeyHint="search"
            autoComplete="off"
            label={label ?? t("search")}
            placeholder={label ?? t("search")}
            value={value}
            onChange={onChange}
            right={
                value ? (
                    <IconButton
                        icon="close-circle"
                        label={t("clearSearch")}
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
