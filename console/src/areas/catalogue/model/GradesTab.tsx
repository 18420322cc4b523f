import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { AddButton } from '../../../components/AddButton';
import { DataTable } from '../../../components/DataTable';
import { TextPair } from '../../../components/TextPair';
import { formatYen, getLocalizedText } from '../../../utils/format';
import { OfferStatus } from '../OfferStatus';
import { RowActions } from '../RecordButtons';
import {
  getNextSortOrder,
  updateGrade,
  useOfferedModels,
  type ModelRecords,
} from '../records';
import { GradeFields } from './GradeFields';

const FORM_WIDTH = 880;

export function GradesTab({ model, grades }: ModelRecords): ReactNode {
  const { t } = useTranslation();
  const offeredGrades = useOfferedModels()?.flatMap(
    offeredModel => offeredModel.grades,
  );

  function formatPrice(gradeId: string): string {
    const grade = offeredGrades?.find(({ id }) => id === gradeId);
    return grade ? formatYen(grade.priceWithTaxJpy) : '—';
  }

  // Grades of one model share most values, so a new one starts from the last.
  const initialDetails = {
    specs: { powertrain: 'battery', drivetrain: 'front', seatCount: 5 },
    equipment: [],
    leadTime: null,
    subsidyJpy: 0,
    ...grades.at(-1)?.details,
    modelId: model.id,
    name: { ja: '', en: '' },
    description: { ja: '', en: '' },
    viewerNodeNames: [],
    isActive: true,
    sortOrder: getNextSortOrder(grades),
  } as Schemas['GradeDetails'];

  return (
    <DataTable
      title={t('catalogue.grades.title')}
      extra={
        <AddButton<Schemas['GradeRecord']>
          label={t('catalogue.grades.add')}
          description={grades.length > 0 && t('catalogue.grades.copiedHint')}
          width={FORM_WIDTH}
          initialValues={{ details: initialDetails }}
          onSubmit={({ details }) =>
            client.POST('/operator/grades', {
              body: normalizeLeadTime(details),
            })
          }
        >
          <GradeFields />
        </AddButton>
      }
      dataSource={grades}
      empty={t('catalogue.grades.empty')}
      columns={[
        {
          title: t('common.name'),
          render: (_, { details }) => (
            <TextPair
              primary={getLocalizedText(details.name)}
              secondary={getLocalizedText(details.description)}
            />
          ),
        },
        {
          title: t('catalogue.specs.powertrain'),
          render: (_, { details: { specs } }) => (
            <TextPair
              primary={t(`catalogue.powertrains.${specs.powertrain}`)}
              secondary={t(`catalogue.drivetrains.${specs.drivetrain}`)}
            />
          ),
        },
        {
          title: t('catalogue.grades.leadTime'),
          render: (_, { details: { leadTime } }) =>
            leadTime ? t('catalogue.grades.weekRange', { ...leadTime }) : '—',
        },
        {
          title: t('catalogue.grades.subsidy'),
          align: 'end',
          render: (_, { details }) => formatYen(details.subsidyJpy),
        },
        {
          title: t('catalogue.priceWithTax'),
          align: 'end',
          render: (_, { id }) => formatPrice(id),
        },
        {
          title: t('common.status'),
          render: (_, grade) => <OfferStatus record={grade} />,
        },
        {
          render: (_, grade) => (
            <RowActions<Schemas['GradeRecord']>
              name={getLocalizedText(grade.details.name)}
              width={FORM_WIDTH}
              initialValues={grade}
              onSubmit={values =>
                updateGrade({
                  ...values,
                  details: normalizeLeadTime(values.details),
                })
              }
              onDelete={() =>
                client.DELETE('/operator/grades/{id}', {
                  params: { path: { id: grade.id } },
                })
              }
            >
              <GradeFields />
            </RowActions>
          ),
        },
      ]}
    />
  );
}

/** The form has either both bounds or neither. */
function normalizeLeadTime(
  details: Schemas['GradeDetails'],
): Schemas['GradeDetails'] {
  return typeof details.leadTime?.minWeeks === 'number'
    ? details
    : { ...details, leadTime: null };
}
