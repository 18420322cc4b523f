import { LeftOutlined, RightOutlined } from '@ant-design/icons';
import { Button, Flex } from 'antd';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateInput } from '../../components/DateInput';
import { DATE_FORMAT, getTodayInJapan } from '../../utils/format';

interface DayNavigatorProps {
  date: string;
  onChange(date: string | null): void;
}

export function DayNavigator({ date, onChange }: DayNavigatorProps): ReactNode {
  const { t } = useTranslation();

  function moveByDays(dayCount: number): void {
    onChange(dayjs(date).add(dayCount, 'day').format(DATE_FORMAT));
  }

  return (
    <Flex gap={8}>
      <Button
        aria-label={t('stores.previousDay')}
        icon={<LeftOutlined aria-hidden />}
        onClick={() => moveByDays(-1)}
      />
      <DateInput
        aria-label={t('common.date')}
        allowClear={false}
        value={date}
        onChange={onChange}
        style={{ width: 160 }}
      />
      <Button
        aria-label={t('stores.nextDay')}
        icon={<RightOutlined aria-hidden />}
        onClick={() => moveByDays(1)}
      />
      <Button onClick={() => onChange(getTodayInJapan())}>
        {t('stores.today')}
      </Button>
    </Flex>
  );
}
