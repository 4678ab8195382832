import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { EmptyState, GradientScreen, Screen, TopBar } from "../components";
import { ContactDetails, ContactHeader } from "../features/directory";
import { selectEmployee, SyncGate } from "../features/sync";

const ContactScreen = ({ route }) => {
  const { t } = useTranslation();
  const employee = useSelector((state) => selectEmployee(state, route.params.employeeId));

  if (!employee) {
    return (
      <Screen header={<TopBar title={t("directory.title")} />}>
        <SyncGate>
          <EmptyState
            icon="person-remove-outline"
            title={t("contact.goneTitle")}
            body={t("contact.goneBody")}
          />
        </SyncGate>
      </Screen>
    );
  }
  return (
    <GradientScreen header={<ContactHeader employee={employee} />}>
      <ContactDetails employee={employee} />
    </GradientScreen>
  );
};

export default ContactScreen;
