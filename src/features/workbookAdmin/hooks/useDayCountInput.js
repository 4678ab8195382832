import { useState } from "react";
import { useTranslation } from "react-i18next";

const MAX_DAY_COUNT = 365;
const DAY_COUNT_PATTERN = /^\d+([.,]\d{0,2})?$/;

/** Holds a number of days as it is typed. `value` is undefined while it is blank or invalid. */
const useDayCountInput = ({ initialText = "", isRequired = false } = {}) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const number = Number(text.replace(",", "."));
  const value = DAY_COUNT_PATTERN.test(text) && number <= MAX_DAY_COUNT ? number : undefined;
  const isValid = value !== undefined || (text === "" && !isRequired);

  return {
    value,
    isValid,
    fieldProps: {
      inputMode: "decimal",
      value: text,
      onChangeText: setText,
      error: !isValid && t("manage.invalidDayCount", { max: MAX_DAY_COUNT }),
    },
  };
};

export default useDayCountInput;
