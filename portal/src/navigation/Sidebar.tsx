import { Text, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import {
  IoCheckmarkDoneOutline,
  IoDocumentTextOutline,
  IoHelpCircleOutline,
  IoListOutline,
  IoLogOutOutline,
  IoSettingsOutline,
  IoStarOutline,
} from 'react-icons/io5';
import { NavLink } from 'react-router';
import { Wordmark } from '../components/ui/Wordmark';
import { useAccount } from '../features/account/hooks/use-account';
import { signOut } from '../features/auth/services/auth.service';
import { useLastViewedMonth } from '../hooks/use-month-param';
import { hasUnsavedChanges, useConfirmDiscard } from '../hooks/use-unsaved-changes';
import classes from './Sidebar.module.css';

function SidebarLink({ to, icon: Icon, label }: { to: string; icon: IconType; label: string }): ReactElement {
  return (
    <NavLink className={classes.link} to={to}>
      <Icon size={21} aria-hidden />
      {label}
    </NavLink>
  );
}

export function Sidebar(): ReactElement {
  const { t } = useTranslation();
  const { email, profile } = useAccount();
  const month = useLastViewedMonth();
  const confirmDiscard = useConfirmDiscard();

  async function requestSignOut(): Promise<void> {
    if (!hasUnsavedChanges() || (await confirmDiscard())) await signOut();
  }

  return (
    <nav className={classes.sidebar} aria-label={t('navigation.label')}>
      <div className={classes.brand}>
        <Wordmark nameClassName={classes.brandName} />
      </div>
      <SidebarLink to={`/logbook?month=${month}`} icon={IoListOutline} label={t('navigation.logbook')} />
      <SidebarLink to={`/review?month=${month}`} icon={IoCheckmarkDoneOutline} label={t('navigation.review')} />
      <SidebarLink to={`/reports?month=${month}`} icon={IoDocumentTextOutline} label={t('navigation.reports')} />
      <SidebarLink to="/favourites" icon={IoStarOutline} label={t('navigation.favourites')} />
      <SidebarLink to="/settings" icon={IoSettingsOutline} label={t('navigation.settings')} />
      <div className={classes.spacer} />
      <SidebarLink to="/help" icon={IoHelpCircleOutline} label={t('navigation.help')} />
      <UnstyledButton className={classes.link} onClick={requestSignOut}>
        <IoLogOutOutline size={21} aria-hidden />
        {t('navigation.signOut')}
      </UnstyledButton>
      <div className={classes.identity}>
        <Text size="sm" fw={600} truncate>
          {profile?.displayName}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {email}
        </Text>
      </div>
    </nav>
  );
}
