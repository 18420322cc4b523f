import { Form, Input } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  const languageNames = { ja: t('common.japanese'), en: t('common.english') };
  return (
    <div className="field-row">
      {Object.entries(languageNames).map(([language, languageName]) => (
        <Form.Item
          key={language}
          name={[name, language].flat()}
          label={`${label} (${languageName})`}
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
