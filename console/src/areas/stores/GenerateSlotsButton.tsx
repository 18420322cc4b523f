import { App, Checkbox, Form, Select } from 'antd';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, getData, type Schemas } from '../../api/client';
import { AddButton } from '../../components/AddButton';
import { NumberInput } from '../../components/NumberInput';
import { getTodayInJapan } from '../../utils/format';
import { createRangeRule, REQUIRED_RULES } from '../../utils/rules';
import { createRecordOptions } from '../catalogue/fields';
import { useRecordsQuery } from '../catalogue/records';
import { DateRangeFields } from './StoreFields';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Every quarter of an hour from 07:00 to 21:45. */
const START_TIME_OPTIONS = Array.from({ length: 60 }, (_, index) => ({
  value: dayjs('2000-01-01T07:00')
    .add(index * 15, 'minute')
    .format('HH:mm'),
}));

export function GenerateSlotsButton({
  store,
}: {
  store: Schemas['StoreRecord'];
}): ReactNode {
  const { t } = useTranslation();
  const { message } = App.useApp();
  const { modelIds, openFromDate, openToDate } = store.details;
  const models =
    useRecordsQuery().data?.models.filter(({ id }) => modelIds.includes(id)) ??
    [];
  const today = getTodayInJapan();

  async function generateSlots(body: Schemas['SlotSchedule']): Promise<void> {
    const { createdCount } = await getData(
      client.POST('/operator/stores/{id}/slots', {
        params: { path: { id: store.id } },
        body,
      }),
    );
    message.success(t('stores.slots.generated', { createdCount }));
  }

  return (
    <AddButton<Schemas['SlotSchedule']>
      label={t('stores.slots.generate')}
      submitLabel={t('stores.slots.generate')}
      description={t('stores.slots.generateDescription')}
      successMessage={null}
      initialValues={{
        modelIds,
        fromDate: today > openFromDate ? today : openFromDate,
        toDate: openToDate,
        weekdays: WEEKDAYS,
        startTimes: ['10:00', '11:00', '13:00', '14:00', '15:00', '16:00'],
        durationMinutes: 45,
        capacity: 1,
      }}
      onSubmit={generateSlots}
    >
      <Form.Item
        name="modelIds"
        label={t('stores.models')}
        rules={REQUIRED_RULES}
      >
        <Checkbox.Group options={createRecordOptions(models)} />
      </Form.Item>
      <DateRangeFields fromName={['fromDate']} toName={['toDate']} />
      <Form.Item
        name="weekdays"
        label={t('stores.slots.weekdays')}
        rules={REQUIRED_RULES}
      >
        <Checkbox.Group
          options={WEEKDAYS.map(value => ({
            value,
            label: dayjs().day(value).format('ddd'),
          }))}
        />
      </Form.Item>
      <Form.Item
        name="startTimes"
        label={t('stores.slots.startTimes')}
        rules={REQUIRED_RULES}
      >
        <Select mode="multiple" options={START_TIME_OPTIONS} />
      </Form.Item>
      <div className="field-row">
        <Form.Item
          name="durationMinutes"
          label={t('stores.slots.duration')}
          rules={[...REQUIRED_RULES, createRangeRule(10, 240)]}
        >
          <NumberInput />
        </Form.Item>
        <Form.Item
          name="capacity"
          label={t('stores.slots.capacity')}
          rules={[...REQUIRED_RULES, createRangeRule(1, 20)]}
        >
          <NumberInput />
        </Form.Item>
      </div>
    </AddButton>
  );
}
