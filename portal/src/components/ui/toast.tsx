import { Button, Group, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import i18next from 'i18next';
import { IoAlertCircle, IoCheckmark } from 'react-icons/io5';
import { describeError } from '../../i18n/describe-error';
import { IconTile } from './IconTile';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 12_000;

interface ToastAction {
  label: string;
  onClick: () => void;
}

interface Toast {
  id?: string;
  tone: 'success' | 'error';
  message: string;
  action?: ToastAction;
  autoClose: number | false;
}

function showToast({ id, tone, message, action, autoClose }: Toast): void {
  function runAction(): void {
    notifications.hide(toastId);
    action?.onClick();
  }

  const toastId = notifications.show({
    id,
    autoClose,
    role: tone === 'error' ? 'alert' : 'status',
    color: 'transparent',
    icon: <IconTile icon={tone === 'error' ? IoAlertCircle : IoCheckmark} tone={tone} sizePx={32} />,
    closeButtonProps: { 'aria-label': i18next.t('dismiss') },
    message: (
      <Group wrap="nowrap" gap="sm">
        <Text size="sm" c="bright" flex={1}>
          {message}
        </Text>
        {action && (
          <Button size="xs" variant="default" onClick={runAction}>
            {action.label}
          </Button>
        )}
      </Group>
    ),
  });
}

export function showSuccessToast(message: string, action?: ToastAction): void {
  showToast({ tone: 'success', message, action, autoClose: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS });
}

/** The toast stays until it is dismissed, retried or hidden by its `id`. */
export function showErrorToast(error: Error, onRetry: () => void, id?: string): void {
  const action = { label: i18next.t('retry'), onClick: onRetry };
  showToast({ id, tone: 'error', message: describeError(error), action, autoClose: false });
}
