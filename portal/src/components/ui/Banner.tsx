import { Box, Button } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { IoAlertCircle, IoCheckmarkCircle, IoInformationCircle, IoWarning } from 'react-icons/io5';
import { Link } from 'react-router';
import classes from './ui.module.css';

const ICONS = { info: IoInformationCircle, success: IoCheckmarkCircle, warning: IoWarning, error: IoAlertCircle };

interface BannerProps {
  tone: keyof typeof ICONS;
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone, action, children }: BannerProps): ReactElement {
  const Icon = ICONS[tone];
  return (
    <div className={classes.banner} data-tone={tone} role={tone === 'error' ? 'alert' : 'status'}>
      <Icon size={18} aria-hidden />
      <Box flex={1} miw={0}>
        {children}
      </Box>
      {action}
    </div>
  );
}

export function BannerLink({ to, label }: { to: string; label: string }): ReactElement {
  return (
    <Button component={Link} to={to} size="xs" variant="default">
      {label}
    </Button>
  );
}
