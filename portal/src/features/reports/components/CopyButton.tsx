import { Button, Menu, Text } from '@mantine/core';
import type { Report } from '@veilogg/domain/records';
import { generateCopy } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCopyOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { createId } from '../../../platform/create-id';
import { useAccount } from '../../account/hooks/use-account';
import { useStoreReport } from '../hooks/use-store-report';

export function CopyButton({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['reports', 'settings']);
  const { recipients } = useAccount();
  const { storeReport, isStoring } = useStoreReport();
  return (
    <Menu width="target">
      <Menu.Target>
        <Button variant="default" leftSection={<IoCopyOutline size={16} aria-hidden />} loading={isStoring}>
          {t('copy.button')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('copy.question')}</Menu.Label>
        {recipients.map((recipient) => (
          <Menu.Item key={recipient.id} onClick={() => storeReport(generateCopy(report, recipient, createId()))}>
            {recipient.name}
            <Text size="xs" c="dimmed">
              {recipient.email}
            </Text>
          </Menu.Item>
        ))}
        <Menu.Item component={Link} to="/settings/recipients" leftSection={<IoAdd aria-hidden />}>
          {t('settings:recipients.add')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
