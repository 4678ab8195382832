import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { EmptyState, Screen, ScrollBody, TopBar } from "../components";
import { findRequest } from "../domain/requests";
import { CancelRequestButton, RequestDetails } from "../features/leave";
import { selectMyRequests, SyncBanners, SyncGate } from "../features/sync";

const RequestDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const request = findRequest(useSelector(selectMyRequests), route.params);

  return (
    <Screen
      header={<TopBar title={t("detail.title")} />}
      footer={
        request?.status === "Pending" && (
          <CancelRequestButton request={request} onConfirm={navigation.goBack} />
        )
      }
    >
      <SyncGate>
        <ScrollBody>
          <SyncBanners />
          {request ? (
            <RequestDetails request={request} />
          ) : (
            <EmptyState
              icon="document-outline"
              title={t("errors.request_not_found.title")}
              body={t("errors.request_not_found.body")}
            />
          )}
        </ScrollBody>
      </SyncGate>
    </Screen>
  );
};

export default RequestDetailScreen;
