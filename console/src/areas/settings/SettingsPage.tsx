import { Badge, Card, Flex, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../../api/client';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { useSearchParameter } from '../../utils/useSearchParameter';
import { BankAccountForm } from './BankAccountForm';
import { ClosedDaysForm } from './ClosedDaysForm';
import { LegalDocumentForm } from './LegalDocumentForm';
import { listMissingSections, SECTIONS, type Section } from './sections';
import { SellerForm } from './SellerForm';

function renderForm(
  section: Section,
  settings: Schemas['Settings'],
): ReactNode {
  switch (section) {
    case 'seller':
      return <SellerForm setting={settings.seller} />;
    case 'bankAccount':
      return <BankAccountForm setting={settings.bankAccount} />;
    case 'closedDays':
      return <ClosedDaysForm setting={settings.closedDays} />;
    default:
      return (
        <LegalDocumentForm
          key={section}
          section={section}
          setting={settings[section]}
        />
      );
  }
}

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const query = api.useQuery('get', '/operator/settings');
  const [selectedSection, setSection] = useSearchParameter('section');
  const section = SECTIONS.find(name => name === selectedSection) ?? 'seller';
  return (
    <Page title={t('settings.title')} description={t('settings.description')}>
      <QueryState query={query}>
        {settings => (
          <Card
            activeTabKey={section}
            onTabChange={setSection}
            tabProps={{ size: 'medium' }}
            tabList={SECTIONS.map(name => ({
              key: name,
              label: (
                <Flex gap={6}>
                  {t(`settings.${name}.title`)}
                  {listMissingSections(settings).includes(name) && (
                    <Badge status="warning" title={t('settings.unset')} />
                  )}
                </Flex>
              ),
            }))}
          >
            <Typography.Paragraph type="secondary">
              {t(`settings.${section}.description`)}
            </Typography.Paragraph>
            {renderForm(section, settings)}
          </Card>
        )}
      </QueryState>
    </Page>
  );
}
