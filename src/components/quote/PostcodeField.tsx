import { useEffect, useEffectEvent, useRef } from 'react';
import type { ReactNode } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import type { FieldPath, FieldValues, PathValue } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';

import { usePostcodeQuery } from '../../hooks/usePostcode';
import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { hasErrorCode } from '../../services/ApiError';
import { useTheme } from '../../theme';
import { formatPostcode, parsePostcode } from '../../utils/postcode';
import { getPrefectureName } from '../../utils/prefectures';
import type { Prefecture } from '../../utils/prefectures';
import { ChipGroup, Column, Field, FormTextField } from '../ui';
import type { FormTextFieldProps } from '../ui';

type Candidate = Schemas['PostcodeCandidate'];

/** `city` and `town` are empty when the postcode covers several. */
export interface PostcodeArea {
  prefecture: Prefecture;
  city: string;
  town: string;
}

function findArea(
  candidates: readonly Candidate[],
  prefecture: Prefecture,
): PostcodeArea {
  const matches = candidates.filter(
    candidate => candidate.prefecture === prefecture,
  );
  function getSharedValue(name: 'city' | 'town'): string {
    const [value, ...otherValues] = new Set(
      matches.map(candidate => candidate[name]),
    );
    return otherValues.length === 0 ? (value ?? '') : '';
  }
  return {
    prefecture,
    city: getSharedValue('city'),
    town: getSharedValue('town'),
  };
}

interface PostcodeFieldProps<Values extends FieldValues> extends Pick<
  FormTextFieldProps<Values>,
  'form' | 'name' | 'nextName' | 'hint' | 'error' | 'editable'
> {
  /** The form field that receives the user's choice when the postcode spans prefectures. */
  prefectureName: FieldPath<Values>;
  label?: string;
  onChange?: () => void;
  /** Called once per postcode when its prefecture is known, except for an initial postcode that has one. */
  onResolve?: (area: PostcodeArea) => void;
}

/** A required postcode, masked as `100-0001`, which shows the area that it belongs to. */
export function PostcodeField<Values extends FieldValues>({
  prefectureName,
  label,
  hint,
  error,
  onChange,
  onResolve,
  ...fieldProps
}: PostcodeFieldProps<Values>): ReactNode {
  const { form, name } = fieldProps;
  const { t, language, getErrorMessage } = useI18n();
  const { colors } = useTheme();
  const postcode = parsePostcode(
    useWatch({ control: form.control, name }) ?? '',
  );
  const chosenPrefecture: string | null = useWatch({
    control: form.control,
    name: prefectureName,
  });
  const { isDirty } = form.getFieldState(
    name,
    useFormState({ control: form.control, name }),
  );

  const lookupQuery = usePostcodeQuery(postcode);
  const candidates = lookupQuery.data?.candidates ?? [];
  const prefectures = [
    ...new Set(candidates.map(candidate => candidate.prefecture)),
  ];
  const prefecture =
    prefectures.length === 1
      ? prefectures[0]
      : prefectures.find(value => value === chosenPrefecture);
  const area = prefecture && findArea(candidates, prefecture);

  // `isDirty` is false again when the user goes back to the initial postcode.
  const wasEditedRef = useRef(false);
  const reportArea = useEffectEvent(() => {
    wasEditedRef.current ||= isDirty;
    const initialPrefecture = get(form.formState.defaultValues, prefectureName);
    if (area && (wasEditedRef.current || !initialPrefecture)) {
      onResolve?.(area);
    }
  });
  useEffect(() => reportArea(), [postcode, prefecture]);

  // Any other lookup failure only withholds the hint: the user can still submit.
  const lookupError = hasErrorCode(lookupQuery.error, 'postcode_not_found')
    ? getErrorMessage(lookupQuery.error)
    : undefined;

  return (
    <Column gap="md">
      <FormTextField
        {...fieldProps}
        label={label ?? t('quote.postcode.label')}
        icon="location-outline"
        placeholder={t('quote.postcode.placeholder')}
        inputMode="numeric"
        autoComplete="postal-code"
        formatOnChange={formatPostcode}
        rules={{
          validate: text =>
            parsePostcode(text ?? '') !== null || t('quote.postcode.invalid'),
          onChange,
        }}
        hint={
          area
            ? `${getPrefectureName(area.prefecture, language)} ${area.city}${area.town}`
            : hint
        }
        error={lookupError ?? error}
        trailing={
          lookupQuery.isFetching && (
            <ActivityIndicator color={colors.primaryText} />
          )
        }
      />
      {prefectures.length > 1 && (
        <Field label={t('quote.postcode.whichPrefecture')}>
          <ChipGroup
            label={t('quote.postcode.whichPrefecture')}
            options={prefectures.map(value => ({
              value,
              label: getPrefectureName(value, language),
              disabled: fieldProps.editable === false,
            }))}
            value={prefecture}
            onChange={value =>
              form.setValue(
                prefectureName,
                value as PathValue<Values, typeof prefectureName>,
                {
                  shouldDirty: true,
                  shouldValidate: true,
                },
              )
            }
          />
        </Field>
      )}
    </Column>
  );
}
