import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Card, Icon, ListRow, Sheet } from "../../../components";
import { LANGUAGE_NAMES } from "../../../i18n";
import { useColors } from "../../../theme";
import { languageChosen, selectChosenLanguage } from "../store/settingsSlice";

const LanguageSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useDispatch();
  const chosenLanguage = useSelector(selectChosenLanguage);
  const options = [[null, t("settings.deviceLanguage")], ...Object.entries(LANGUAGE_NAMES)];

  const handleChoose = (language) => {
    dispatch(languageChosen(language));
    onClose();
  };

  return (
    <Sheet title={t("settings.language")} onClose={onClose}>
      <Card hasRows>
        {options.map(([language, name]) => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={language === chosenLanguage}
            title={name}
            trailing={
              language === chosenLanguage ? (
                <Icon name="checkmark-circle" color={colors.primary} />
              ) : (
                <Icon name="ellipse-outline" />
              )
            }
            onPress={() => handleChoose(language)}
          />
        ))}
      </Card>
    </Sheet>
  );
};

export default LanguageSheet;
