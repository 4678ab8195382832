import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { fetchSnapshot } from "../features/sync";
import { selectHasReports, selectPendingCount } from "../features/team";
import { selectActiveWorkbookId } from "../features/workbooks";
import AbsencesScreen from "../screens/AbsencesScreen";
import DirectoryScreen from "../screens/DirectoryScreen";
import LeaveScreen from "../screens/LeaveScreen";
import TeamScreen from "../screens/TeamScreen";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const TabNavigator = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const workbookId = useSelector(selectActiveWorkbookId);
  const hasReports = useSelector(selectHasReports);
  const pendingCount = useSelector(selectPendingCount);

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: () => dispatch(fetchSnapshot(workbookId)) }}
    >
      <Tab.Screen name="Leave" component={LeaveScreen} options={{ title: t("leave.title") }} />
      <Tab.Screen
        name="Absences"
        component={AbsencesScreen}
        options={{ title: t("absences.title") }}
      />
      <Tab.Screen
        name="Directory"
        component={DirectoryScreen}
        options={{ title: t("directory.title") }}
      />
      {hasReports && (
        <Tab.Screen
          name="Team"
          component={TeamScreen}
          options={{ title: t("team.title"), tabBarBadge: pendingCount }}
        />
      )}
    </Tab.Navigator>
  );
};

export default TabNavigator;
