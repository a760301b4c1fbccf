import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ProfileFormCard } from '@/components/profile/ProfileFormCard';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { profile } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const { control, formState, handleSubmit } = useProfileForm(useProfile());
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit((fields) =>
    runWrite(() => {
      profile.updateProfile(fields);
      allowLeaving();
      navigation.goBack();
      showToast('Profile saved');
    }),
  );

  return (
    <Screen
      header={<Header title="Profile" />}
      footer={<Button label="Save" onPress={saveProfile} />}
    >
      <ProfileFormCard control={control} />
      <Footnote>
        All of these are optional. Changing them doesn’t alter results you’ve saved.
      </Footnote>
    </Screen>
  );
}
