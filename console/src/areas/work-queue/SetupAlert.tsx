import { Alert, Flex } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { api } from '../../api/client';
import { listMissingSections } from '../settings/sections';

interface SetupStep {
  path: string;
  label: string;
}

/** Omits a step until its query has loaded. */
function useMissingSteps(): SetupStep[] {
  const { t } = useTranslation();
  const { data: settings } = api.useQuery('get', '/operator/settings');
  const { data: postcodes } = api.useQuery('get', '/operator/postcode-counts');
  const { data: priceTables } = api.useQuery('get', '/operator/price-tables', {
    params: { query: { limit: 1 } },
  });
  const { data: shipping } = api.useQuery('get', '/operator/shipping-fee');

  const steps = (settings ? listMissingSections(settings) : []).map(
    (section): SetupStep => ({
      path: `/settings?section=${section}`,
      label: t(`settings.${section}.title`),
    }),
  );
  if (postcodes?.townPostcodeCount === 0) {
    steps.push({
      path: '/postcodes',
      label: t('catalogue.postcodes.importTitle'),
    });
  }
  if (priceTables?.items.length === 0) {
    steps.push({ path: '/price-tables', label: t('pricing.title') });
  }
  if (shipping?.shippingFee === null) {
    steps.push({ path: '/products', label: t('workQueue.shippingFee') });
  }
  return steps;
}

/** Links to each setting that an order or a shop order still needs. */
export function SetupAlert(): ReactNode {
  const { t } = useTranslation();
  const missingSteps = useMissingSteps();
  return (
    missingSteps.length > 0 && (
      <Alert
        type="warning"
        showIcon
        title={t('workQueue.setup')}
        description={
          <Flex gap={16} wrap>
            {missingSteps.map(({ path, label }) => (
              <Link key={path} to={path}>
                {label}
              </Link>
            ))}
          </Flex>
        }
      />
    )
  );
}
