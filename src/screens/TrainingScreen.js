import { useTranslation } from 'react-i18next';
import { Content, Screen, SegmentedControl, TabHeader, Toolbar } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { useRefresh } from '../features/club/useRefresh';
import { UpcomingPopsSection } from '../features/forecast/UpcomingPopsSection';
import { ReportSection } from '../features/report/ReportSection';
import { AuditSection } from '../features/training/AuditSection';

const SECTIONS = ['audit', 'report', 'pops'];

/** The section and the report's week are route params, so a link to the report shows the newest week. */
export function TrainingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const { section = 'audit', week } = route.params ?? {};
  const options = SECTIONS.map((value) => ({
    value,
    label: t(`training.sections.${value}`),
    testID: `training-${value}`,
  }));

  return (
    <Screen testID="training-screen">
      <TabHeader title={t('common.tabs.Training')} />
      <Toolbar>
        <SegmentedControl
          options={options}
          value={section}
          onChange={(value) => navigation.setParams({ section: value, week: undefined })}
        />
      </Toolbar>
      <Content key={section} {...refresh}>
        <OfflineNotice />
        {section === 'audit' && <AuditSection onRefresh={refresh.onRefresh} />}
        {section === 'report' && (
          <ReportSection
            week={week}
            onWeekChange={(value) => navigation.setParams({ week: value })}
          />
        )}
        {section === 'pops' && <UpcomingPopsSection />}
      </Content>
    </Screen>
  );
}
