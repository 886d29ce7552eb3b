import { useEffect, useRef, useState } from "react";
import { errorText } from "../Config/errorText";
import i18next from "../Config/i18n";
import { Refusal } from "../Rules/Refusal";
import { isPlanRefusal } from "../stores/failures";
import { dismissToast, toast, useMessages } from "../stores/messages";
import { useAction } from "./useAction";
import { useFormat } from "./useFormat";
import { useLeaveGuard } from "./useLeaveGuard";

// Past this many fields, an error beside one of them is easily missed.
const FIELDS_IN_VIEW = 4;

const dismissError = () => {
    if (useMessages.getState().toast?.text === i18next.t("checkForm")) dismissToast();
};

const codecsOf = format => ({
    amount: { write: format.amountText, read: format.parseAmount },
    quantity: { write: format.quantityText, read: format.parseQuantity },
    rate: { write: format.quantityText, read: format.parseRate },
    integer: {
        write: value => String(value ?? ""),
        read: text => {
            const thousandths = format.parseQuantity(text);
            if (thousandths % 1000) throw new Refusal("numberNotWhole");
            return thousandths === null ? null : thousandths / 1000;
        },
    },
});

const mapValues = (object, change) =>
    Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

/**
 * Keeps what was typed, and shows a Refusal beside the field that it names. `types` marks the
 * fields that are typed as text and submitted as integers; `aliases` maps a Refusal's field to ours.
 * An edit saves only `changed`, since another device may have altered the other fields meanwhile.
 */
export const useForm = ({ initial, types = {}, aliases = {}, guard = true, onSubmit }) => {
    const codecs = codecsOf(useFormat());
    const asTyped = values =>
        mapValues(values, (value, name) =>
            types[name] ? codecs[types[name]].write(value ?? null) : value,
        );
    const [opening] = useState(initial);
    const [saved, setSaved] = useState(() => asTyped(initial));
    const [typed, setTyped] = useState(saved);
    const [errors, setErrors] = useState({});
    const saving = useRef(false);

    const dirty = Object.keys(typed).some(name => (typed[name] ?? "") !== (saved[name] ?? ""));
    useLeaveGuard(guard && dirty, () => saving.current);

    // The message about a field goes when the field is mended, or the form is left.
    const faulty = Object.values(errors).some(Boolean);
    useEffect(() => (faulty ? dismissError : undefined), [faulty]);

    let unreadable = null;
    const values = mapValues(typed, (value, name) => {
        if (!types[name]) return value;
        try {
            return codecs[types[name]].read(value);
        } catch (error) {
            unreadable ??= Object.assign(error, { field: name });
            return null;
        }
    });

    const changed = Object.fromEntries(
        Object.entries(values).filter(([name, value]) => value !== opening[name]),
    );

    const change = changes => {
        setTyped(before => ({ ...before, ...changes }));
        setErrors(before => mapValues(before, (error, name) => (name in changes ? null : error)));
    };

    // The fields that this drawing of the form shows. A fault in any other one becomes a message.
    const shown = new Set();
    const field = name => {
        shown.add(name);
        return {
            value: typed[name],
            error: errors[name],
            onChange: value => change({ [name]: value }),
        };
    };

    const showBesideField = error => {
        const name = aliases[error.field] ?? aliases[error.code] ?? error.field;
        if (!shown.has(name) || isPlanRefusal(error)) return false;
        setErrors({ [name]: errorText(error) });
        if (shown.size > FIELDS_IN_VIEW) toast(i18next.t("checkForm"), { error: true });
        return true;
    };

    const { run: submit, busy } = useAction(async (...args) => {
        if (faulty) setErrors({});
        if (unreadable) throw unreadable;
        saving.current = true;
        try {
            const result = await onSubmit(values, ...args);
            // `false` says that the user thought better of it, so the text is still unsaved.
            if (result !== false) setSaved(typed);
            return result;
        } finally {
            saving.current = false;
        }
    }, showBesideField);

    return {
        values,
        changed,
        errors,
        busy,
        field,
        submit,
        set: changes => change(asTyped(changes)),
    };
};
