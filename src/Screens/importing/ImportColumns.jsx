import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IMPORT_FIELDS, REPEATABLE_FIELDS } from "../../Api/importing/importing";
import { Button, SelectField, Sheet, SwitchField } from "../../Components";

const ImportColumns = ({ preview, onApply, onClose }) => {
    const { t } = useTranslation("contacts");
    const [columns, setColumns] = useState(preview.columns.map(column => column.field));
    const options = [
        { value: null, label: t("import.ignore") },
        ...IMPORT_FIELDS.map(value => ({ value, label: t(`fields.${value}`) })),
    ];
    const assign = (at, field) => {
        const others = other =>
            other === field && !REPEATABLE_FIELDS.includes(field) ? null : other;
        setColumns(columns.map((other, n) => (n === at ? field : others(other))));
    };
    const [headless, setHeadless] = useState(preview.headerLine === null);
    const apply = () => {
        onClose();
        onApply({
            columns,
            headerLine: headless ? null : (preview.headerLine ?? preview.rows[0]?.line),
        });
    };
    return (
        <Sheet
            title={t("import.columns")}
            onClose={onClose}
            footer={<Button title={t("apply")} onPress={apply} />}
        >
            <SwitchField label={t("import.noHeader")} value={headless} onChange={setHeadless} />
            {preview.columns.map(({ heading, example }, n) => (
                <SelectField
                    key={n}
                    label={heading || t("import.column", { number: n + 1 })}
                    hint={example ? t("import.example", { example }) : undefined}
                    options={options}
                    value={columns[n] ?? null}
                    onChange={field => assign(n, field)}
                />
            ))}
        </Sheet>
    );
};

export default ImportColumns;
