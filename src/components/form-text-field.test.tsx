import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { renderComponent } from '@/src/testing/render-component';

import { Button } from './button';
import { FormTextField } from './form-text-field';

const schema = z.object({ name: z.string().min(1, 'Enter a name') });

function NameForm({ onSubmit }: { onSubmit(name: string): void }) {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { name: '' } });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <Button label="Save" onPress={handleSubmit(({ name }) => onSubmit(name))} />
    </>
  );
}

test('typed text reaches the form', async () => {
  const onSubmit = jest.fn();
  renderComponent(<NameForm onSubmit={onSubmit} />);
  await userEvent.type(screen.getByLabelText('Name'), 'Mains');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith('Mains');
});

test('a validation message appears beside the field', async () => {
  renderComponent(<NameForm onSubmit={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
});
