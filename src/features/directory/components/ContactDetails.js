import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { AppText, Banner, Card, IconButton, PersonRow, SectionHeading } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import { selectEmployee, useReturnDate } from "../../sync";
import useCopyText from "../hooks/useCopyText";
import ContactActions from "./ContactActions";

const ContactField = ({ label, value, isCopyable = false }) => {
  const { t } = useLocalization();
  const copyText = useCopyText();
  const hasValue = value !== "";

  return (
    <View style={styles.field}>
      <View accessible style={styles.texts}>
        <AppText variant="caption">{label}</AppText>
        <AppText weight={hasValue ? "semibold" : "regular"} isSecondary={!hasValue}>
          {hasValue ? value : t("contact.missing")}
        </AppText>
      </View>
      {isCopyable && hasValue && (
        <IconButton
          icon="copy-outline"
          variant="plain"
          label={t("contact.copyField", { label })}
          onPress={() => copyText(value)}
        />
      )}
    </View>
  );
};

const ContactDetails = ({ employee }) => {
  const { t, formatDate } = useLocalization();
  const superior = useSelector((state) => selectEmployee(state, employee.approverId));
  const returnDate = useReturnDate(employee);

  return (
    <>
      <ContactActions employee={employee} />
      {returnDate && (
        <Banner
          tone="brand"
          icon="calendar-outline"
          title={`${t("directory.offToday")}.`}
          body={t("absences.backOn", { date: formatDate(returnDate, "long") })}
          isInline
        />
      )}
      <Card hasRows>
        <ContactField label={t("contact.mobile")} value={employee.mobile} isCopyable />
        <ContactField label={t("contact.email")} value={employee.email} isCopyable />
        <ContactField label={t("contact.department")} value={employee.department} />
      </Card>
      {superior && (
        <>
          <SectionHeading isMinor title={t("contact.superior")} />
          <Card hasRows>
            <PersonRow employee={superior} />
          </Card>
        </>
      )}
    </>
  );
};

export default ContactDetails;

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", marginRight: -10 },
  texts: { flex: 1, paddingVertical: 11 },
});
