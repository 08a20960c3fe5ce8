import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Page } from './Page';
import { Row } from './Row';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const Home = () => <Page title="Start" />;
const Detail = () => <Page title="Open House" />;
const Events = ({ navigation }) => (
  <Page title="This week">
    <Row title="Open it" onPress={() => navigation.navigate('Detail')} />
  </Page>
);
const Main = () => (
  <Tabs.Navigator initialRouteName="Events" screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Home" component={Home} />
    <Tabs.Screen name="Events" component={Events} />
  </Tabs.Navigator>
);

it('offers Back on a pushed screen, and not on a tab', async () => {
  jest.useFakeTimers();
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={Main} />
        <Stack.Screen name="Detail" component={Detail} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const row = await screen.findByText('Open it');
  expect(screen.queryByLabelText('Back')).toBeNull();

  fireEvent.press(row);
  fireEvent.press(await screen.findByLabelText('Back'));
  expect(screen.queryByText('Open House')).toBeNull();
  expect(screen.getByText('This week')).toBeTruthy();
});
