import { useTranslation } from "react-i18next";
import { Sheet } from "../../Components";
import Photo from "./Photo";

/** A photo at the sheet's full width, so that a long receipt can be scrolled and read. */
const PhotoViewer = ({ id, title, ...sheet }) => {
    const { t } = useTranslation("products");
    const label = title ?? t("photo.label");
    return (
        <Sheet title={label} {...sheet}>
            <Photo whole id={id} label={label} />
        </Sheet>
    );
};

export default PhotoViewer;
