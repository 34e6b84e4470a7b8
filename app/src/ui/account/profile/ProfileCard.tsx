import { ageOf } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  colors,
  MethodChip,
  NoteChip,
  radius,
  Row,
  space,
  Stack,
  TasteBackdrop,
  Text,
} from '../../design';
import { dotted, useAppNavigation, useNow } from '../../runtime';
import { homeName } from '../homeName';
import { MemberAvatar } from '../MemberAvatar';
import { useOwnProfile } from '../useOwnProfile';

const AVATAR_SIZE = 80;

export function ProfileCard() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const profile = useOwnProfile();
  const age = ageOf(profile.birthYear, useNow());
  const about = dotted(profile.isBarista && t('profile.barista'), homeName(profile));

  return (
    <Card padded={false}>
      <View style={styles.cover}>
        <TasteBackdrop
          methods={profile.methods}
          tasteNotes={profile.tasteNotes}
          seed={profile.id}
        />
      </View>
      <Stack padding="md" gap="sm">
        <View style={styles.avatar}>
          <MemberAvatar member={profile} size={AVATAR_SIZE} />
        </View>
        <Stack>
          <Text variant="heading">{`${profile.displayName},\u00a0${age}`}</Text>
          <Text tone="secondary">{about}</Text>
        </Stack>
        <Row wrap gap="xs">
          {profile.methods.map((method) => (
            <MethodChip key={method} method={method} />
          ))}
          {profile.tasteNotes.map((note) => (
            <NoteChip key={note} note={note} />
          ))}
        </Row>
        <Button
          icon="edit-2"
          label={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 148 },
  avatar: {
    alignSelf: 'flex-start',
    marginTop: -AVATAR_SIZE + space.xs,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.panel,
  },
});
