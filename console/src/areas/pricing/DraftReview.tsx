import { Alert, Col, Flex, Row } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../api/client';
import { FormButton } from '../../components/FormModal';
import { getLocalizedText } from '../../utils/format';
import { ChangeTable } from './ChangeTable';
import type { DraftProps } from './DraftForm';
import { formatRate } from './format';
import { SampleQuote } from './SampleQuote';

export function DraftReview({ draft, records }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const { current, prices, issues, hasChanges } = draft;
  const nextVersion = (current?.version ?? 0) + 1;
  const previousRate = current?.prices.annualRateBasisPoints;
  const publishButton = (
    <FormButton<Schemas['PublishPriceTableRequest']>
      label={t('pricing.review.publish')}
      submitLabel={t('pricing.review.publish')}
      title={t('pricing.review.publishTitle', { version: nextVersion })}
      description={t('pricing.review.publishDescription')}
      buttonProps={{
        type: 'primary',
        disabled: issues.length > 0 || !hasChanges,
      }}
      successMessage={t('pricing.review.published')}
      initialValues={{ draftVersion: draft.version }}
      onSubmit={body => client.POST('/operator/price-tables', { body })}
    />
  );
  return (
    <Flex vertical gap={16}>
      {issues.map(({ kind, names }) => (
        <Alert
          key={kind}
          type="warning"
          showIcon
          title={t(`pricing.issues.${kind}`)}
          description={names.map(getLocalizedText).join(' / ')}
        />
      ))}
      {hasChanges && previousRate !== prices.annualRateBasisPoints && (
        <Alert
          type="info"
          showIcon
          title={t('pricing.review.rateChange', {
            previousRate: formatRate(previousRate),
            rate: formatRate(prices.annualRateBasisPoints),
          })}
        />
      )}
      <Row gutter={[24, 24]}>
        <Col xs={24} xl={15}>
          <ChangeTable
            title={t('pricing.review.changes')}
            extra={publishButton}
            changes={draft.changes}
            empty={t(
              `pricing.review.${hasChanges ? 'noAmountChanges' : 'noChanges'}`,
            )}
          />
        </Col>
        <Col xs={24} xl={9}>
          <SampleQuote draft={draft} records={records} />
        </Col>
      </Row>
    </Flex>
  );
}
