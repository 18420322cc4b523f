import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';

import { useSubmitInspectionMutation } from '../../hooks/useOrderProgress';
import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { FormScreen } from '../account/FormScreen';
import {
  Card,
  Column,
  FormTextField,
  IconTile,
  Notice,
  Row,
  SegmentedControl,
  Text,
} from '../ui';
import { INSPECTION_ICONS, INSPECTION_ITEMS } from './inspection';
import type { InspectionItem } from './inspection';

const MAX_NOTE_LENGTH = 2000;
const OUTCOMES = ['passed', 'defect'] as const;

interface InspectionValues {
  results: {
    item: InspectionItem;
    outcome: (typeof OUTCOMES)[number] | null;
    note: string;
  }[];
}

function toInspectionRequest({
  results,
}: InspectionValues): Schemas['InspectionRequest'] {
  return {
    results: results.map(({ item, outcome, note }) => ({
      item,
      hasDefect: outcome === 'defect',
      note: outcome === 'defect' ? note : null,
    })),
  };
}

interface InspectionFormProps {
  orderId: string;
  onSubmitted: () => void;
}

export function InspectionForm({
  orderId,
  onSubmitted,
}: InspectionFormProps): ReactNode {
  const { t } = useI18n();
  const form = useForm<InspectionValues>({
    defaultValues: {
      results: INSPECTION_ITEMS.map(item => ({
        item,
        outcome: null,
        note: '',
      })),
    },
  });
  const results = useWatch({ control: form.control, name: 'results' });
  const checkedCount = results.filter(result => result.outcome).length;
  const itemCount = results.length;

  return (
    <FormScreen
      title={t('order.inspection.title')}
      form={form}
      mutation={useSubmitInspectionMutation(orderId)}
      toRequest={toInspectionRequest}
      submitLabel={
        checkedCount < itemCount
          ? t('order.inspection.submitIncomplete', { checkedCount, itemCount })
          : t('order.inspection.submit')
      }
      onSaved={onSubmitted}
    >
      <Column gap="md">
        <Notice message={t('order.inspection.introduction')} />
        {INSPECTION_ITEMS.map((item, index) => (
          <ItemCard key={item} form={form} item={item} index={index} />
        ))}
      </Column>
    </FormScreen>
  );
}

interface ItemCardProps {
  form: UseFormReturn<InspectionValues>;
  item: InspectionItem;
  index: number;
}

function ItemCard({ form, item, index }: ItemCardProps): ReactNode {
  const { t } = useI18n();
  const { field, fieldState } = useController({
    control: form.control,
    name: `results.${index}.outcome`,
    rules: { required: true },
  });
  const name = t(`order.inspection.items.${item}.name`);
  const tone = field.value === 'passed' ? 'success' : 'warning';

  return (
    <Card>
      <Row accessible gap="sm">
        <IconTile
          name={INSPECTION_ICONS[item]}
          size={44}
          tone={field.value ? tone : 'primary'}
        />
        <Column fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`order.inspection.items.${item}.hint`)}
          </Text>
        </Column>
      </Row>
      <SegmentedControl
        label={name}
        options={OUTCOMES.map(value => ({
          value,
          label: t(`order.inspection.outcomes.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {fieldState.invalid && (
        <Text role="alert" variant="caption" color="error">
          {t('order.inspection.outcomeRequired')}
        </Text>
      )}
      {field.value === 'defect' && (
        <FormTextField
          multiline
          form={form}
          name={`results.${index}.note`}
          label={t('order.inspection.note')}
          maxLength={MAX_NOTE_LENGTH}
          rules={{
            // The rule stays registered while the field is hidden.
            validate: (note, { results }) =>
              results[index]?.outcome !== 'defect' ||
              String(note).trim() !== '' ||
              t('order.inspection.noteRequired'),
          }}
        />
      )}
    </Card>
  );
}
