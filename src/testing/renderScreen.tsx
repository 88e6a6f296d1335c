import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { createFakeDevice } from '../../dev/services/fakeDevice';
import '../i18n';
import { ServicesContext } from '../services';
import { themes } from '../theme';

/** Renders `element` in English on a fake device, with no session and no server. */
export function renderScreen(element, device = createFakeDevice()) {
  const Providers = ({ children }) => (
    <ServicesContext value={device.services}>
      <ThemeProvider theme={themes.light}>
        <NavigationContainer>{children}</NavigationContainer>
      </ThemeProvider>
    </ServicesContext>
  );
  return { ...render(element, { wrapper: Providers }), device };
}
