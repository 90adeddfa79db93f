import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import FindingsScreen from '../screens/findings/FindingsScreen';
import HomeScreen from '../screens/home/HomeScreen';
import SweepScreen from '../screens/sweep/SweepScreen';
import ToolsScreen from '../screens/tools/ToolsScreen';
import WifiScreen from '../screens/wifi/WifiScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Wifi" component={WifiScreen} />
    <Tab.Screen name="Network" component={SweepScreen} />
    <Tab.Screen name="Tools" component={ToolsScreen} />
    <Tab.Screen name="Findings" component={FindingsScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
