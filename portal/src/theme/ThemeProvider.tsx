import '@mantine/core/styles.layer.css';
import '@mantine/dropzone/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './global.css';
import { MantineProvider } from '@mantine/core';
import { setNonce } from 'get-nonce';
import type { PropsWithChildren, ReactElement } from 'react';
import { resolveCssVariables } from './css-variables';
import { theme } from './theme';

// The Content-Security-Policy admits a style element only with this nonce. The scroll lock of Mantine's modals reads
// it from get-nonce.
const styleNonce = document.querySelector<HTMLMetaElement>('meta[property="csp-nonce"]')?.nonce ?? '';
setNonce(styleNonce);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
      getStyleNonce={() => styleNonce}
    >
      {children}
    </MantineProvider>
  );
}
