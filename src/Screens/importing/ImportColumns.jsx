import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, SelectField, Sheet, SwitchField } from "../../Components";
import { fieldName } from "./fieldName";

const ImportColumns = ({ preview, onApply, onClose }) => {
    const { t } = useTranslation("importing");
    const offered = preview.columns.map(column => column.field);
    const [columns, setColumns] = useState(offered);
    const [headless, setHeadless] = useState(preview.headerLine === null);
    const options = [
        { value: null, label: t("ignore") },
        ...preview.fields.map(value => ({ value, label: fieldName(preview.kind, value) })),
    ];
    const assign = (at, field) => {
        const others = other =>
            other === field && !preview.repeatable.includes(field) ? null : other;
        setColumns(columns.map((other, n) => (n === at ? field : others(other))));
    };
    const apply = () => {
        onClose();
        const isEdited = columns.some((field, n) => field !== offered[n]);
        onApply({
            // Chosen columns take the place of an answer about a column.
            ...(isEdited && { columns, column: undefined }),
            headerLine: headless ? null : (preview.headerLine ?? preview.rows[0]?.line),
        });
    };
    return (
        <Sheet
            title={t("columns")}
            onClose={onClose}
            footer={<Button title={t("apply")} onPress={apply} />}
        >
            <SwitchField label={t("noHeader")} value={headless} onChange={setHeadless} />
            {preview.columns.map(({ heading, example }, n) => (
                <SelectField
                    key={n}
                    label={heading || t("column", { number: n + 1 })}
                    hint={example ? t("example", { example }) : undefined}
                    options={options}
                    value={columns[n]}
                    onChange={field => assign(n, field)}
                />
            ))}
        </Sheet>
    );
};

export default ImportColumns;
