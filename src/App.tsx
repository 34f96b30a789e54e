import { StatusBar } from 'expo-status-bar';
import { type FC, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { ThemeProvider } from 'styled-components/native';
import { themeFor } from './components/layout';
import { NoticeHost } from './components/Notice';
import { Screen } from './components/Screen';
import { SwipeBack } from './components/SwipeBack';
import { paperTheme } from './constants/theme';
import { i18n } from './i18n';
import { Launch } from './pages/Launch';
import { PageStack } from './PageStack';
import { device } from './services/DeviceService';
import { pickUpDrafts } from './store/drafts';
import { loadNotes, useNotesStore } from './store/notes';

export const App: FC = () => {
  const display = device.useDisplay();
  const theme = useMemo(() => themeFor(display), [display]);
  const status = useNotesStore((state) => state.status);

  useEffect(() => {
    // Android can rebuild the activity around a running app, whose notes are then loaded already.
    if (useNotesStore.getState().status === 'opened') void pickUpDrafts();
    else void loadNotes();
  }, []);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperThemeProvider theme={paperTheme}>
        <ThemeProvider theme={theme}>
          <StatusBar style='light' hidden={display.round} />
          <Screen>
            <SwipeBack>{status === 'opened' || status === 'recovered' ? <PageStack /> : <Launch status={status} />}</SwipeBack>
            <NoticeHost />
          </Screen>
        </ThemeProvider>
      </PaperThemeProvider>
    </I18nextProvider>
  );
};
