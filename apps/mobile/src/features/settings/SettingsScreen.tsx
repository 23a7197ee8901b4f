import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Screen } from '../../components';
import { useDevice } from '../../device';
import { useAppNavigation } from '../../routes';
import { useChildren } from '../children';
import { useGuardian } from '../guardian';
import { DeleteAllPhotosRow } from '../photos';
import { AccountCard } from './AccountCard';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { navigate } = useAppNavigation();
  const { appVersion } = useDevice();
  const guardian = useGuardian().data;
  const profiles = useChildren().data;

  return (
    <Screen largeTitle title={t('title')}>
      <AccountCard />
      <RowGroup title={t('family.title')}>
        <Row
          icon={Users}
          label={t('family.children')}
          value={profiles?.map((profile) => profile.name).join(t('common:listSeparator'))}
          onPress={() => navigate('ChildList')}
        />
        <LanguageRow />
        <Row icon={Volume2} label={t('family.voice')} onPress={() => navigate('VoiceSettings')} />
      </RowGroup>
      <RowGroup title={t('guardian.title')}>
        {guardian?.isVerified ? (
          <Row icon={KeyRound} label={t('guardian.changePin')} onPress={() => navigate('ChangePin')} />
        ) : (
          <Row
            icon={ShieldCheck}
            label={t('guardian.verify')}
            description={t('guardian.verifyDescription')}
            onPress={() => navigate('GuardianVerification')}
          />
        )}
        <Row
          icon={Camera}
          label={t('guardian.photos')}
          value={guardian && t(guardian.hasPhotoConsent ? 'guardian.consentGiven' : 'guardian.consentNotGiven')}
          onPress={() => navigate('Photos')}
        />
        {guardian?.hasPhotoConsent && <DeleteAllPhotosRow />}
      </RowGroup>
      <RowGroup title={t('about.title')}>
        <Row icon={Lock} label={t('privacy.title')} onPress={() => navigate('Privacy')} />
        <Row icon={Scale} label={t('licenses.title')} onPress={() => navigate('Licenses')} />
        <Row icon={Info} label={t('about.version')} value={appVersion} />
      </RowGroup>
      <RowGroup title={t('account.title')}>
        <Row icon={Archive} label={t('account.export')} onPress={() => navigate('AccountExport')} />
        <SignOutRow />
        <Row icon={UserX} label={t('deleteAccount.title')} destructive onPress={() => navigate('DeleteAccount')} />
      </RowGroup>
    </Screen>
  );
}
