import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import { selectIsSignedIn } from "../features/auth";
import { JoinSheet, selectActiveWorkbookId, selectInvitedWorkbookId } from "../features/workbooks";
import AddHolidaysScreen from "../screens/AddHolidaysScreen";
import ContactScreen from "../screens/ContactScreen";
import ImportStaffScreen from "../screens/ImportStaffScreen";
import InviteScreen from "../screens/InviteScreen";
import ManageWorkbookScreen from "../screens/ManageWorkbookScreen";
import NewYearScreen from "../screens/NewYearScreen";
import RequestDetailScreen from "../screens/RequestDetailScreen";
import RequestFormScreen from "../screens/RequestFormScreen";
import SettingsScreen from "../screens/SettingsScreen";
import SheetCheckScreen from "../screens/SheetCheckScreen";
import SignInScreen from "../screens/SignInScreen";
import WorkbooksScreen from "../screens/WorkbooksScreen";
import { useColors } from "../theme";
import AppEffects from "./AppEffects";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

// Not a native modal, which on iOS would cover the bottom sheets and toasts.
const FORM_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false };

const RootNavigator = () => {
  const { background } = useColors();
  const isSignedIn = useSelector(selectIsSignedIn);
  const workbookId = useSelector(selectActiveWorkbookId);
  const invitedWorkbookId = useSelector(selectInvitedWorkbookId);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {isSignedIn && !workbookId && <Stack.Screen name="Picker" component={WorkbooksScreen} />}
        {isSignedIn && workbookId && (
          // A change of key closes the screens of the previous workbook.
          <Stack.Group navigationKey={workbookId}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="RequestForm" component={RequestFormScreen} options={FORM_OPTIONS} />
            <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
            <Stack.Screen
              name="Contact"
              component={ContactScreen}
              getId={({ params }) => params.employeeId}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Workbooks" component={WorkbooksScreen} />
            <Stack.Screen name="SheetCheck" component={SheetCheckScreen} />
            <Stack.Screen name="ManageWorkbook" component={ManageWorkbookScreen} />
            <Stack.Screen name="ImportStaff" component={ImportStaffScreen} />
            <Stack.Screen name="AddHolidays" component={AddHolidaysScreen} />
            <Stack.Screen name="Invite" component={InviteScreen} />
            <Stack.Screen name="NewYear" component={NewYearScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      {isSignedIn && invitedWorkbookId && <JoinSheet workbookId={invitedWorkbookId} />}
      <AppEffects />
    </NavigationContainer>
  );
};

export default RootNavigator;
