import { useEffect, useEffectEvent } from 'react';
import type { ReactNode } from 'react';
import {
  useController,
  useForm,
  useFormState,
  useWatch,
} from 'react-hook-form';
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
  Row,
  Text,
  useToast,
} from '../ui';
import { ChecklistHeader } from './ChecklistHeader';
import {
  INSPECTION_ICONS,
  INSPECTION_ITEMS,
  OUTCOME_TONES,
} from './inspection';
import type { InspectionItem } from './inspection';
import { OutcomeChoice } from './OutcomeChoice';
import type { ChosenOutcome } from './OutcomeChoice';

const MAX_NOTE_LENGTH = 2000;

interface InspectionValues {
  results: {
    item: InspectionItem;
    outcome: ChosenOutcome | null;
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
  const uncheckedResults = results.filter(result => !result.outcome);
  const itemCount = results.length;
  const checkedCount = itemCount - uncheckedResults.length;

  // The error beside an unchecked item may be off the screen.
  const showToast = useToast();
  const { submitCount } = useFormState({ control: form.control });
  const reportUncheckedItems = useEffectEvent(() => {
    if (submitCount > 0 && uncheckedResults.length > 0) {
      const names = uncheckedResults
        .map(({ item }) => t(`order.inspection.items.${item}.name`))
        .join(t('common.listSeparator'));
      showToast({
        tone: 'error',
        message: t('order.inspection.unchecked', { names }),
      });
    }
  });
  useEffect(() => reportUncheckedItems(), [submitCount]);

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
        <ChecklistHeader
          title={t('order.inspection.statuses.open')}
          message={t('order.inspection.introduction')}
          itemTones={results.map(
            ({ outcome }) => outcome && OUTCOME_TONES[outcome],
          )}
        />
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

  return (
    <Card>
      <Row accessible gap="sm">
        <IconTile name={INSPECTION_ICONS[item]} size={44} />
        <Column fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`order.inspection.items.${item}.hint`)}
          </Text>
        </Column>
      </Row>
      <OutcomeChoice
        label={name}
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
