import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useParams } from 'react-router';
import { Page } from '../../../components/ui/Page';
import { SubNavigation } from '../../../components/ui/SubNavigation';
import { AccountSection } from '../components/AccountSection';
import { DisplaySection } from '../components/DisplaySection';
import { ProfileSection } from '../components/ProfileSection';
import { RatesSection } from '../components/RatesSection';
import { RecipientsSection } from '../components/RecipientsSection';
import { VehiclesSection } from '../components/VehiclesSection';

const SECTIONS = [
  { id: 'profile', Component: ProfileSection },
  { id: 'vehicles', Component: VehiclesSection },
  { id: 'recipients', Component: RecipientsSection },
  { id: 'rates', Component: RatesSection },
  { id: 'display', Component: DisplaySection },
  { id: 'account', Component: AccountSection },
] as const satisfies { id: string; Component: ComponentType }[];

export function SettingsPage(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { sectionId } = useParams();
  const section = SECTIONS.find(({ id }) => id === sectionId);
  if (!section) return <Navigate to="/settings/profile" replace />;

  const title = t('common:navigation.settings');
  const links = SECTIONS.map(({ id }) => ({ to: `/settings/${id}`, label: t(`${id}.title`) }));
  return (
    <Page title={title} maxWidthPx={1000}>
      <SubNavigation label={title} links={links}>
        <section.Component />
      </SubNavigation>
    </Page>
  );
}
