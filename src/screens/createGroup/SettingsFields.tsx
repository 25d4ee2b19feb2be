import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/molecules/Banner';
import { FormField } from '../../components/molecules/FormField';
import { ListSection } from '../../components/molecules/ListSection';
import { Stepper } from '../../components/molecules/Stepper';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { MAX_OPEN_UNIT_LIMIT, type GroupSettings } from '../../features/groups/groupRequests';
import { spacing } from '../../theme/spacing';
import { DueDateField } from './DueDateField';
import { VisibilityField } from './VisibilityField';

const SUGGESTED_OPEN_UNIT_LIMIT = 2;

/** The fields below the title that the forms for a new and an existing group share. */
export function SettingsFields(): ReactElement {
  const { t } = useTranslation(['groupTools', 'groups']);
  const { control, formState } = useFormContext<GroupSettings>();
  const visibility = useController({ control, name: 'visibility' }).field;
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const autoStart = useController({ control, name: 'autoStartNextRound' }).field;
  const unitLimit = useController({ control, name: 'maxOpenUnitCount' }).field;
  const isTurningPrivate =
    formState.defaultValues?.visibility === 'public' && visibility.value === 'private';

  return (
    <>
      <VisibilityField value={visibility.value} onChange={visibility.onChange} />
      {isTurningPrivate && <Banner message={t('codeWillChange')} />}
      <DueDateField value={dueDate.value} onChange={dueDate.onChange} />
      <FormField control={control} name="description" label={t('groups:description')} multiline />
      <ListSection title={t('largeGroups')}>
        <SwitchRow
          title={t('autoStart')}
          subtitle={t('autoStartHint')}
          isOn={autoStart.value}
          onChange={autoStart.onChange}
        />
        <SwitchRow
          title={t('limitParts')}
          isOn={unitLimit.value !== null}
          onChange={isOn => unitLimit.onChange(isOn ? SUGGESTED_OPEN_UNIT_LIMIT : null)}
        />
        {unitLimit.value !== null && (
          <View style={styles.stepper}>
            <Stepper
              label={t('openPartCount')}
              value={unitLimit.value}
              min={1}
              max={MAX_OPEN_UNIT_LIMIT}
              onChange={unitLimit.onChange}
            />
          </View>
        )}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingBottom: spacing.sm },
});
