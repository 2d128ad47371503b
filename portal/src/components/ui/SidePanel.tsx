import { Box, Text, Title } from '@mantine/core';
import { type KeyboardEvent, type ReactElement, type ReactNode, useEffect, useId, useRef } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { IoClose } from 'react-icons/io5';
import { useFocusRestoration } from '../../hooks/use-focus-restoration';
import { IconButton } from './IconButton';
import classes from './SidePanel.module.css';

interface SidePanelProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A non-modal panel at the right edge. The layout makes room for it on a wide screen. */
export function SidePanel({ title, subtitle, footer, onClose, children }: SidePanelProps): ReactElement {
  const { t } = useTranslation();
  const headingId = useId();
  const panelRef = useRef<HTMLElement>(null);
  useFocusRestoration();
  useEffect(() => panelRef.current?.focus(), []);

  function handleKeyDown({ key, target, currentTarget }: KeyboardEvent): void {
    // React also bubbles events from the panel's dialogs and menus, which are outside it in the DOM.
    if (key !== 'Escape' || !(target instanceof Element) || !currentTarget.contains(target)) return;
    const hasOpenDropdown = target.matches('[aria-expanded="true"], [data-expanded]');
    if (!hasOpenDropdown) onClose();
  }

  return createPortal(
    <aside
      ref={panelRef}
      className={classes.panel}
      aria-labelledby={headingId}
      tabIndex={-1}
      data-side-panel
      onKeyDownCapture={handleKeyDown}
    >
      <div className={classes.header}>
        <Box flex={1} miw={0}>
          <Title id={headingId} order={2} lineClamp={1}>
            {title}
          </Title>
          <Text size="xs" c="dimmed" truncate>
            {subtitle}
          </Text>
        </Box>
        <IconButton icon={IoClose} label={t('close')} onClick={onClose} />
      </div>
      <div className={classes.body}>{children}</div>
      {footer && <div className={classes.footer}>{footer}</div>}
    </aside>,
    document.body,
  );
}
