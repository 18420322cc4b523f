import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { ApiError } from '../../services/ApiError';
import { renderComponent } from '../../testing';
import { Button, FormError, FormTextField, useFormErrorHandler } from '.';

function CityForm({ serverField }: { serverField?: string }) {
  const form = useForm({ defaultValues: { city: '' } });
  const handleError = useFormErrorHandler(form);
  const error = new ApiError({
    status: 422,
    code: 'invalid_field',
    field: serverField,
  });
  return (
    <>
      <FormTextField
        form={form}
        name="city"
        label="City"
        rules={{ required: true }}
        formatOnBlur={text => text.trim()}
      />
      <FormError form={form} />
      <Button
        label="Save"
        onPress={form.handleSubmit(() => handleError(error))}
      />
    </>
  );
}

function submitCity(city: string) {
  fireEvent.changeText(screen.getByLabelText('City'), city);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('shows the shared message for an empty required field', async () => {
  await renderComponent(<CityForm />);

  submitCity('');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This field is required',
  );
});

test('formats the text on blur', async () => {
  await renderComponent(<CityForm />);

  fireEvent.changeText(screen.getByLabelText('City'), ' 港区 ');
  fireEvent(screen.getByLabelText('City'), 'blur');

  expect(
    await screen.findByDisplayValue('港区', { normalizer: text => text }),
  ).toBeOnTheScreen();
});

test.each(['city', 'address.city'])(
  'shows a problem for %s beside the field and keeps the input',
  async serverField => {
    await renderComponent(<CityForm serverField={serverField} />);

    submitCity('港区');

    expect(
      await screen.findByHintText('Please check what you entered.'),
    ).toHaveDisplayValue('港区');
  },
);

test('shows a problem for a field outside the form as a notice', async () => {
  await renderComponent(<CityForm serverField="quoteId" />);

  submitCity('港区');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Please check what you entered.',
  );
  expect(screen.queryByHintText('Please check what you entered.')).toBeNull();
});
