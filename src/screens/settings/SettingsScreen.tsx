import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TabHeader} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../context/ServicesContext';
import {useEraseConfirmation} from '../../hooks/useEraseConfirmation';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {
  selectAreRulesPaused,
  selectAutoRules,
} from '../../store/autoRules/autoRuleSelectors';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectImportBatches} from '../../store/import/importSelectors';
import {selectIsLockEnabled} from '../../store/lock/lockSlice';
import {selectIsRequestAllowed} from '../../store/premiumSelectors';
import {selectSyncStatus} from '../../store/sync/syncSelectors';
import {AutoRecordingSwitch} from '../manage/autoRules/AutoRecordingSwitch';
import {FEATURE_TILES} from '../premium/BenefitList';
import {PremiumBanner} from '../premium/PremiumBanner';
import {usePremiumStatus} from '../premium/usePremiumStatus';
import {GeneralSection} from './GeneralSection';
import {RemindersSection} from './RemindersSection';
import {SettingsSection} from './SettingsSection';

function PremiumCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = usePremiumStatus();
  return (
    <Touchable onPress={() => navigation.navigate('Paywall')}>
      <PremiumBanner
        title={t(status ? 'premium.activeTitle' : 'premium.getPremium')}
        message={status ?? t('premium.pitches.general.message')}>
        <Icon name="chevron-right" color="onPrimary" />
      </PremiumBanner>
    </Touchable>
  );
}

function BookkeepingSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runIfAllowed = usePremiumGate();
  const ruleCount = useAppSelector(state => selectAutoRules(state).length);
  const areRulesPaused = useAppSelector(selectAreRulesPaused);
  const store = useAppStore();
  const isImportAllowed = useAppSelector(state =>
    selectIsRequestAllowed(state, {feature: 'import'}),
  );
  const openImport = (): void => {
    // Earlier imports can be undone without premium.
    if (selectImportBatches(store.getState()).length > 0) {
      navigation.navigate('Import');
    } else {
      runIfAllowed({feature: 'import'}, () => navigation.navigate('Import'));
    }
  };
  return (
    <SettingsSection title={t('settings.sections.bookkeeping')}>
      <Row
        hasChevron
        tile={{icon: 'shape-outline', color: 'blue'}}
        title={t('settings.manage')}
        subtitle={t('settings.manageDetail')}
        onPress={() => navigation.navigate('Manage')}
      />
      <AutoRecordingSwitch />
      <Row
        hasChevron
        tile={FEATURE_TILES.autoRules}
        title={t('settings.autoRules')}
        subtitle={areRulesPaused ? t('manage.rules.inactive') : undefined}
        value={ruleCount > 0 ? String(ruleCount) : t('common.none')}
        onPress={() => navigation.navigate('AutoRules')}
      />
      <Row
        hasChevron
        tile={FEATURE_TILES.import}
        title={t('settings.import')}
        value={isImportAllowed ? undefined : t('premium.title')}
        onPress={openImport}
      />
    </SettingsSection>
  );
}

function DataSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmErase = useEraseConfirmation();
  const syncStatus = useAppSelector(selectSyncStatus);
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  return (
    <SettingsSection title={t('settings.sections.data')}>
      <Row
        hasChevron
        tile={{icon: 'lock-outline', color: 'green'}}
        title={t('lock.title')}
        value={t(isLockEnabled ? 'settings.on' : 'settings.off')}
        onPress={() => navigation.navigate('LockSettings')}
      />
      <Row
        hasChevron
        tile={FEATURE_TILES.sync}
        title={t('sync.title')}
        subtitle={t(`sync.status.${syncStatus}`)}
        onPress={() => navigation.navigate('Sync')}
      />
      <Row
        hasChevron
        tile={{icon: 'tray-arrow-up', color: 'indigo'}}
        title={t('settings.export')}
        onPress={() => navigation.navigate('Export')}
      />
      <Row
        tile={{icon: 'delete-outline', color: 'pink'}}
        title={t('recovery.reset')}
        titleColor="error"
        onPress={confirmErase}
      />
    </SettingsSection>
  );
}

function AboutSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {appVersion} = useServices();
  return (
    <SettingsSection title={t('settings.sections.about')}>
      <Row
        hasChevron
        tile={{icon: 'shield-check-outline', color: 'teal'}}
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Row
        tile={{icon: 'information-outline', color: 'grey'}}
        title={t('settings.version')}
        value={appVersion}
      />
    </SettingsSection>
  );
}

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.Settings')} />}>
      <PremiumCard />
      <GeneralSection />
      <BookkeepingSection />
      <RemindersSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
