import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';

import { usePostcodeQuery } from '../../hooks/usePostcode';
import {
  MAX_ADDRESS_LINE_LENGTH,
  useTextValidators,
} from '../../hooks/useTextValidators';
import { useI18n } from '../../i18n';
import type { AddressFormValues } from '../../utils/address';
import { parsePostcode } from '../../utils/postcode';
import { getPrefectureName, PREFECTURES } from '../../utils/prefectures';
import { PostcodeField } from '../quote/PostcodeField';
import type { PostcodeArea } from '../quote/PostcodeField';
import { Column, FormSelectField, FormTextField } from '../ui';

/** The fields of a Japanese address. `form` may have other fields beside them. */
export function AddressFields<Values extends AddressFormValues>(props: {
  form: UseFormReturn<Values>;
}): ReactNode {
  // UseFormReturn is invariant, and only the address's own fields are accessed here.
  const form = props.form as unknown as UseFormReturn<AddressFormValues>;
  const { t, language } = useI18n();
  const validators = useTextValidators(MAX_ADDRESS_LINE_LENGTH);
  const suggestedTown = useRef<string>(undefined);
  const postcode = useWatch({ control: form.control, name: 'postcode' });
  const candidates = usePostcodeQuery(parsePostcode(postcode)).data?.candidates;

  function validatePrefecture(value: string): true | string {
    const isPossible =
      candidates?.some(({ prefecture }) => prefecture === value) ?? true;
    return isPossible || t('account.addresses.prefectureMismatch');
  }

  function validateStreetNumber(text: string): true | string {
    return (
      text.trim() !== suggestedTown.current ||
      t('account.addresses.streetNumberMissing')
    );
  }

  function fillArea({ prefecture, city, town }: PostcodeArea): void {
    // The area of a prefilled postcode is not a change that the user could lose.
    const isPrefilled =
      !form.getFieldState('postcode').isDirty && !form.getValues('prefecture');

    function setField(
      name: 'prefecture' | 'city' | 'street',
      value: string,
    ): void {
      if (isPrefilled) {
        form.resetField(name, { defaultValue: value });
      } else {
        form.setValue(name, value, {
          shouldDirty: true,
          shouldValidate: form.getFieldState(name).invalid,
        });
      }
    }

    setField('prefecture', prefecture);
    // A postcode that covers several cities has no `city`, and the entered one may be among them.
    if (
      !candidates?.some(candidate => candidate.city === form.getValues('city'))
    ) {
      setField('city', city);
    }
    // Replaces an earlier postcode's town, but never what the user entered.
    if (['', suggestedTown.current].includes(form.getValues('street'))) {
      suggestedTown.current = town;
      setField('street', town);
    }
  }

  return (
    <Column gap="md">
      <PostcodeField
        form={form}
        name="postcode"
        prefectureName="prefecture"
        nextName="street"
        onResolve={fillArea}
      />
      <FormSelectField
        form={form}
        name="prefecture"
        label={t('account.addresses.prefecture')}
        options={PREFECTURES.map(value => ({
          value,
          label: getPrefectureName(value, language),
        }))}
        rules={{
          required: t('account.addresses.prefectureRequired'),
          validate: validatePrefecture,
        }}
      />
      <FormTextField
        form={form}
        name="city"
        nextName="street"
        label={t('account.addresses.city')}
        placeholder={t('account.addresses.cityPlaceholder')}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        rules={{ validate: validators }}
      />
      <FormTextField
        form={form}
        name="street"
        nextName="building"
        label={t('account.addresses.street')}
        placeholder={t('account.addresses.streetPlaceholder')}
        autoComplete="address-line1"
        rules={{ validate: { ...validators, validateStreetNumber } }}
      />
      <FormTextField
        form={form}
        name="building"
        isOptional
        label={t('account.addresses.building')}
        placeholder={t('account.addresses.buildingPlaceholder')}
        autoComplete="address-line2"
        rules={{ validate: validators.maxLength }}
      />
    </Column>
  );
}
