import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { ComponentProviders } from '../../../test/support/render-component';
import { ConfirmProvider, useConfirm } from './ConfirmProvider';

const CONFIRMATION = { title: 'Title', message: 'Message', confirmLabel: 'Confirm' };

function Providers({ children }: { children: ReactNode }) {
  return (
    <ComponentProviders>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ComponentProviders>
  );
}

describe('useConfirm', () => {
  it('resolves to false when another confirmation replaces the dialog', async () => {
    const { result } = await renderHook(useConfirm, { wrapper: Providers });
    const onFirstAnswer = jest.fn();
    await act(() => void result.current(CONFIRMATION).then(onFirstAnswer));
    await act(() => void result.current(CONFIRMATION));
    expect(onFirstAnswer.mock.calls).toEqual([[false]]);
  });
});
