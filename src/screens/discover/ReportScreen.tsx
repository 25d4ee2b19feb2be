import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { OptionList } from '../../components/molecules/OptionList';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import type { NamedUser } from '../../features/discover/blockedUsers';
import { REPORT_REASONS, type ReportReason } from '../../features/discover/report';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { BlockUserRow } from './BlockUserRow';

type Props = StaticScreenProps<{
  groupId: string;
  /** The reported member. Without it the report is about the group. */
  userId?: string;
  /** The member's name or the group's title. */
  subjectName: string;
  /** Whom a report about the group offers to block. */
  creator?: NamedUser;
}>;

export function ReportScreen({ route }: Props): ReactElement {
  const { groupId, userId, subjectName, creator } = route.params;
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useNavigation();
  const { discover } = useServices();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const report = useServerAction(discover.createReport);
  const blockableUser = userId ? { userId, displayName: subjectName } : creator;
  const blockRow = blockableUser && <BlockUserRow user={blockableUser} />;

  if (report.isSuccess) {
    return (
      <Screen header={{}} footer={<Button label={t('common:done')} onPress={navigation.goBack} />}>
        <EmptyState icon={ShieldCheck} title={t('reportSentTitle')} message={t('reportSent')} />
        {blockRow}
      </Screen>
    );
  }
  return (
    <Screen header={{ title: t('reportOrBlock') }}>
      <PageTitle title={subjectName} subtitle={t('reportQuestion')} />
      <OptionList
        label={t('reason')}
        options={REPORT_REASONS.map(value => ({ value, title: t(value) }))}
        value={reason}
        onChange={setReason}
      />
      <ErrorBanner error={report.error} />
      <Button
        label={t('sendReport')}
        isDisabled={!reason}
        isBusy={report.isPending}
        onPress={() => reason && report.mutate({ groupId, userId, reason })}
      />
      {blockRow}
    </Screen>
  );
}
