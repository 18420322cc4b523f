import { Form, Select, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { LocalizedTextField } from '../../../components/LocalizedTextField';
import { NumberInput } from '../../../components/NumberInput';
import { YenInput } from '../../../components/YenInput';
import { createOptions } from '../../../utils/options';
import {
  createRangeRule,
  createYenRules,
  REQUIRED_RULES,
} from '../../../utils/rules';
import styles from '../catalogue.module.css';
import { ListingFields, NameField } from '../fields';
import { EquipmentFields } from './EquipmentFields';

const MAX_BYTE_VALUE = 255;
const MAX_MEASUREMENT = 100_000;
const POWERTRAINS: Schemas['Powertrain'][] = [
  'battery',
  'hybrid',
  'plug_in_hybrid',
  'petrol',
];
const DRIVETRAINS: Schemas['Drivetrain'][] = ['front', 'rear', 'all'];
const MEASUREMENTS = [
  { name: 'lengthMm', unit: 'mm', isRequired: true },
  { name: 'widthMm', unit: 'mm', isRequired: true },
  { name: 'heightMm', unit: 'mm', isRequired: true },
  { name: 'weightKg', unit: 'kg', isRequired: false },
  { name: 'cargoLitres', unit: 'L', isRequired: false },
  { name: 'rangeKm', unit: 'km', isRequired: false },
  { name: 'batteryCapacityKwh', unit: 'kWh', isRequired: false },
  { name: 'fuelEconomyKmPerLitre', unit: 'km/L', isRequired: false },
  { name: 'engineDisplacementCc', unit: 'cc', isRequired: false },
  { name: 'powerKw', unit: 'kW', isRequired: false },
  { name: 'torqueNm', unit: 'N·m', isRequired: false },
  { name: 'accelerationSec', unit: 's', isRequired: false },
] as const;
const MIN_WEEKS_PATH = ['details', 'leadTime', 'minWeeks'];
const MAX_WEEKS_PATH = ['details', 'leadTime', 'maxWeeks'];

export function GradeFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NameField />
      <LocalizedTextField
        name={['details', 'description']}
        label={t('catalogue.description')}
      />
      <div className="field-row">
        <LeadTimeFields />
        <Form.Item
          name={['details', 'subsidyJpy']}
          label={t('catalogue.grades.subsidy')}
          extra={t('catalogue.grades.subsidyHint')}
          rules={createYenRules()}
        >
          <YenInput />
        </Form.Item>
      </div>
      <ListingFields />
      <Typography.Title level={5}>
        {t('catalogue.specs.title')}
      </Typography.Title>
      <SpecFields />
      <Typography.Title level={5}>
        {t('catalogue.equipment.title')}
      </Typography.Title>
      <EquipmentFields />
    </>
  );
}

function LeadTimeFields(): ReactNode {
  const { t } = useTranslation();
  const minWeeks = Form.useWatch<number | null>(MIN_WEEKS_PATH);
  const maxWeeks = Form.useWatch<number | null>(MAX_WEEKS_PATH);
  const requiredRule = { required: typeof (minWeeks ?? maxWeeks) === 'number' };
  return (
    <>
      <Form.Item
        name={MIN_WEEKS_PATH}
        label={t('catalogue.grades.minWeeks')}
        rules={[requiredRule, createRangeRule(0, MAX_BYTE_VALUE)]}
      >
        <NumberInput suffix={t('catalogue.grades.weeks')} />
      </Form.Item>
      <Form.Item
        name={MAX_WEEKS_PATH}
        label={t('catalogue.grades.maxWeeks')}
        rules={[requiredRule, createRangeRule(minWeeks ?? 0, MAX_BYTE_VALUE)]}
      >
        <NumberInput suffix={t('catalogue.grades.weeks')} />
      </Form.Item>
    </>
  );
}

function SpecFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={styles.specGrid}>
      <Form.Item
        required
        name={['details', 'specs', 'powertrain']}
        label={t('catalogue.specs.powertrain')}
      >
        <Select
          options={createOptions(POWERTRAINS, value =>
            t(`catalogue.powertrains.${value}`),
          )}
        />
      </Form.Item>
      <Form.Item
        required
        name={['details', 'specs', 'drivetrain']}
        label={t('catalogue.specs.drivetrain')}
      >
        <Select
          options={createOptions(DRIVETRAINS, value =>
            t(`catalogue.drivetrains.${value}`),
          )}
        />
      </Form.Item>
      <Form.Item
        name={['details', 'specs', 'seatCount']}
        label={t('catalogue.specs.seatCount')}
        rules={[...REQUIRED_RULES, createRangeRule(1, MAX_BYTE_VALUE)]}
      >
        <NumberInput />
      </Form.Item>
      {MEASUREMENTS.map(({ name, unit, isRequired }) => (
        <Form.Item
          key={name}
          name={['details', 'specs', name]}
          label={t(`catalogue.specs.${name}`)}
          rules={[
            { required: isRequired },
            createRangeRule(0.1, MAX_MEASUREMENT, 'number'),
          ]}
        >
          <NumberInput suffix={unit} />
        </Form.Item>
      ))}
    </div>
  );
}
