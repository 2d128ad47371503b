import { Stack, Text } from '@mantine/core';
import { createContext, type PropsWithChildren, type ReactElement, use, useCallback, useState } from 'react';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  isConfirming: boolean;
}

type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirmation | null>(null);

export function useConfirm(): Confirmation {
  const confirmation = use(ConfirmContext);
  if (!confirmation) throw new Error('useConfirm requires a ConfirmProvider ancestor.');
  return confirmation;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback(
    (options: ConfirmOptions) => new Promise<boolean>((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={{ confirm, isConfirming: request !== null }}>
      {children}
      {request && (
        <Dialog title={request.title} widthPx={440} onClose={() => resolveRequest(false)}>
          <Stack>
            <Text size="sm">{request.message}</Text>
            <DialogActions {...request} onConfirm={() => resolveRequest(true)} onCancel={() => resolveRequest(false)} />
          </Stack>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
