import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { type ProfileInput, profileInputSchema } from '@/core/schemas/user';
import { useServices } from '@/hooks/ServicesProvider';
import { useAction } from '@/hooks/useAction';

export function useProfileForm(current?: ProfileInput, onSaved?: () => void) {
  const { session } = useServices();
  const { displayName = '', grade, track } = current ?? {};
  const { control, handleSubmit } = useForm<ProfileInput>({
    resolver: zodResolver(profileInputSchema),
    defaultValues: { displayName, grade, track },
  });
  const save = useAction(handleSubmit((input) => session.saveProfile(input).then(onSaved)));
  return { control, save };
}
