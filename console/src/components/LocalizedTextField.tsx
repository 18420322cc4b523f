import { Form, Input } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '../i18n';
import {
  createTextRules,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../utils/rules';

interface LocalizedTextFieldProps {
  name: string | (string | number)[];
  label: string;
  /** Makes the inputs multiline, with at least this many rows. */
  rowCount?: number;
  maxLength?: number;
  isRequired?: boolean;
}

/** Edits `{ja, en}` in two inputs, labelled "<label> (Japanese)" and "<label> (English)". */
export function LocalizedTextField({
  name,
  label,
  rowCount,
  maxLength = rowCount ? MAX_NOTE_LENGTH : MAX_NAME_LENGTH,
  isRequired = true,
}: LocalizedTextFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="field-row">
      {LANGUAGE_OPTIONS.map(({ value: language }) => (
        <Form.Item
          key={language}
          name={[name, language].flat()}
          label={t(`common.languageLabels.${language}`, { label })}
          rules={createTextRules(maxLength, isRequired)}
        >
          {rowCount ? (
            <Input.TextArea lang={language} rows={rowCount} />
          ) : (
            <Input lang={language} />
          )}
        </Form.Item>
      ))}
    </div>
  );
}
