import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConfirmProvider, OverlayHost } from '../components/ui';
import { AUTH_SCREENS } from '../features/auth/routes';
import { SessionFailedScreen } from '../features/auth/screens/SessionFailedScreen';
import { VerifyEmailScreen } from '../features/auth/screens/VerifyEmailScreen';
import { HelpArticleScreen } from '../features/settings/screens/HelpArticleScreen';
import { RestoringScreen } from '../features/sync/screens/RestoringScreen';
import { useServices } from '../providers/services-context';
import { useSessionState } from '../providers/session-context';
import type { SessionState } from '../session/session.types';
import { useTheme } from '../theme';
import { createNavigationTheme } from '../theme/library-themes';
import { ScreenStack } from './ScreenStack';
import { SignedInStack } from './SignedInStack';

function SessionStack({ status }: Pick<SessionState, 'status'>): ReactElement | null {
  switch (status) {
    case 'loading':
      return null;
    case 'failed':
      return <ScreenStack screens={{ SessionFailed: SessionFailedScreen }} />;
    case 'signedOut':
      return <ScreenStack screens={{ ...AUTH_SCREENS, HelpArticle: HelpArticleScreen }} />;
    case 'unverified':
      return <ScreenStack screens={{ VerifyEmail: VerifyEmailScreen }} />;
    case 'restoring':
      return <ScreenStack screens={{ Restoring: RestoringScreen }} />;
    case 'signedIn':
      return <SignedInStack />;
  }
}

/** The splash screen stays until a stack has mounted. A new session status closes every screen, sheet and dialog. */
export function RootNavigator(): ReactElement {
  const { systemUi } = useServices();
  const { status } = useSessionState();
  const { colorScheme } = useTheme();
  return (
    <NavigationContainer key={status} theme={createNavigationTheme(colorScheme)} onReady={systemUi.hideSplashScreen}>
      <OverlayHost>
        <ConfirmProvider>
          {/* Sheets render in the inner host, so that a confirmation can open above one. */}
          <OverlayHost>
            <SessionStack status={status} />
          </OverlayHost>
        </ConfirmProvider>
      </OverlayHost>
    </NavigationContainer>
  );
}
