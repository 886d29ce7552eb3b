import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../buttons/IconButton";
import TextField from "./TextField";

const PasswordField = ({ isNew, ...field }) => {
    const { t } = useTranslation("account");
    const [shown, setShown] = useState(false);
    return (
        <TextField
            kind="code"
            secureTextEntry={!shown}
            autoComplete={isNew ? "new-password" : "current-password"}
            right={
                <IconButton
                    icon={shown ? "eye-off-outline" : "eye-outline"}
                    label={t(shown ? "hideTyping" : "showTyping")}
                    onPress={() => setShown(!shown)}
                />
            }
            {...field}
        />
    );
};

export default PasswordField;
