import { formatYen } from '../../i18n';
import type { I18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { EQUIPMENT_CATEGORIES } from './GradeDetails';
import { listSpecifications } from './specifications';

type Grade = Schemas['Grade'];

/** Text, `true` for fitted equipment, or `null` for what the grade does not have. */
export type ComparisonValue = string | true | null;

interface ComparisonRow {
  label: string;
  values: ComparisonValue[];
}

export interface ComparisonGroup {
  title: string;
  rows: ComparisonRow[];
}

function listPurchaseRows(grades: Grade[], { t }: I18n): ComparisonRow[] {
  return [
    {
      label: t('showroom.compare.price'),
      values: grades.map(grade => formatYen(grade.priceWithTaxJpy)),
    },
    {
      label: t('showroom.subsidy.title'),
      values: grades.map(({ subsidyJpy }) =>
        subsidyJpy > 0 ? formatYen(subsidyJpy) : null,
      ),
    },
    {
      label: t('showroom.leadTime.title'),
      values: grades.map(
        ({ leadTime }) => leadTime && t('showroom.leadTime.weeks', leadTime),
      ),
    },
  ];
}

/** Merges each grade's labelled values into rows, in order of first appearance. */
function mergeColumns(
  columns: { label: string; value: ComparisonValue }[][],
): ComparisonRow[] {
  const labels = new Set(columns.flat().map(({ label }) => label));
  return [...labels].map(label => ({
    label,
    values: columns.map(
      column => column.find(cell => cell.label === label)?.value ?? null,
    ),
  }));
}

/** Omits rows that apply to no grade, rows that are equal if `isDifferencesOnly`, and empty groups. */
export function compareGrades(
  grades: Grade[],
  isDifferencesOnly: boolean,
  i18n: I18n,
): ComparisonGroup[] {
  const { t, localizeText } = i18n;
  const groups = [
    {
      title: t('showroom.compare.purchase'),
      rows: listPurchaseRows(grades, i18n),
    },
    {
      title: t('showroom.specifications'),
      rows: mergeColumns(
        grades.map(grade => listSpecifications(grade.specs, t)),
      ),
    },
    ...EQUIPMENT_CATEGORIES.map(category => ({
      title: t(`showroom.equipmentCategories.${category}`),
      rows: mergeColumns(
        grades.map(({ equipment }) =>
          equipment
            .filter(item => item.category === category)
            .map(item => ({ label: localizeText(item.name), value: true })),
        ),
      ),
    })),
  ];

  function isShown({ values }: ComparisonRow): boolean {
    return isDifferencesOnly
      ? new Set(values).size > 1
      : values.some(value => value !== null);
  }

  return groups
    .map(group => ({ ...group, rows: group.rows.filter(isShown) }))
    .filter(group => group.rows.length > 0);
}
