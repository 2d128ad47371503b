import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { OverlayHost } from '../../src/components/ui/Overlay';
import { I18N_BY_LANGUAGE } from '../../src/i18n/translations';

export function ComponentProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <I18nextProvider i18n={I18N_BY_LANGUAGE.en}>
      <OverlayHost>{children}</OverlayHost>
    </I18nextProvider>
  );
}

/** Renders a shared component in English, without the app's services and navigation. */
export async function renderComponent(element: ReactElement): Promise<void> {
  await render(element, { wrapper: ComponentProviders });
}
