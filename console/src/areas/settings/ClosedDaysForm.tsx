import { Checkbox, DatePicker, Form } from 'antd';
import dayjs, { type Dayjs } from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../api/client';
import { DATE_INPUT_FORMATS } from '../../components/DateInput';
import { PageForm } from '../../components/PageForm';
import { DATE_FORMAT } from '../../utils/format';
import { UNSET_SETTING } from './sections';

type Setting = Schemas['Versioned_ClosedDays'];

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function ClosedDaysForm({
  setting,
}: {
  setting: Setting | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PageForm<Setting>
      initialValues={
        setting ?? { ...UNSET_SETTING, value: { weekdays: [], dates: [] } }
      }
      onSubmit={body => client.PUT('/operator/settings/closed-days', { body })}
    >
      <Form.Item
        name={['value', 'weekdays']}
        label={t('settings.closedDays.weekdays')}
        rules={[
          {
            type: 'array',
            max: WEEKDAYS.length - 1,
            message: t('settings.closedDays.allClosed'),
          },
        ]}
      >
        <Checkbox.Group
          options={WEEKDAYS.map(value => ({
            value,
            label: dayjs().day(value).format('dddd'),
          }))}
        />
      </Form.Item>
      <Form.Item
        name={['value', 'dates']}
        label={t('settings.closedDays.dates')}
        getValueProps={(dates: string[]) => ({
          value: dates.map(date => dayjs(date)),
        })}
        normalize={(dates: Dayjs[] | null) =>
          (dates ?? []).map(date => date.format(DATE_FORMAT))
        }
      >
        <DatePicker multiple needConfirm={false} format={DATE_INPUT_FORMATS} />
      </Form.Item>
    </PageForm>
  );
}
