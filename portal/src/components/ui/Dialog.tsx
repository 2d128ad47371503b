import { Modal } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFocusRestoration } from '../../hooks/use-focus-restoration';

interface DialogProps {
  title: string;
  widthPx?: number;
  /** False while another dialog covers this one. */
  isActive?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open for as long as it is mounted. */
export function Dialog({ title, widthPx = 480, isActive = true, onClose, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  useFocusRestoration();
  return (
    <Modal.Root
      opened
      centered
      size={widthPx}
      radius="xl"
      padding="lg"
      returnFocus={false}
      trapFocus={isActive}
      closeOnEscape={isActive}
      onClose={onClose}
    >
      <Modal.Overlay backgroundOpacity={0.45} />
      <Modal.Content>
        <Modal.Header role="none">
          <Modal.Title fz="lg" fw={700} lh={1.3}>
            {title}
          </Modal.Title>
          <Modal.CloseButton aria-label={t('close')} />
        </Modal.Header>
        <Modal.Body>{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
