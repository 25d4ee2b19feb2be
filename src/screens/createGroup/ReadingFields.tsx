import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { LabelledField } from '../../components/molecules/LabelledField';
import { SegmentedControl } from '../../components/molecules/SegmentedControl';
import { Stepper } from '../../components/molecules/Stepper';
import { GROUP_TYPES } from '../../features/groups/group';
import type { CreateGroupInput } from '../../features/groups/groupRequests';
import {
  DEFAULT_PAGES_PER_UNIT,
  MAX_PAGES_PER_UNIT,
  planUnits,
} from '../../features/groups/planUnits';

/** What the group reads and how it is split. */
export function ReadingFields({ control }: { control: Control<CreateGroupInput> }): ReactElement {
  const { t } = useTranslation('groups');
  const type = useController({ control, name: 'type' }).field;
  const splitMode = useController({ control, name: 'splitMode' }).field;
  const pagesPerUnit = useController({ control, name: 'pagesPerUnit' }).field;
  const units = planUnits({
    type: type.value,
    splitMode: splitMode.value,
    pagesPerUnit: pagesPerUnit.value,
  });

  return (
    <>
      <LabelledField label={t('type')}>
        <SegmentedControl
          label={t('type')}
          options={GROUP_TYPES.map(value => ({ value, label: t(`${value}Type`) }))}
          value={type.value}
          onChange={type.onChange}
        />
      </LabelledField>
      {type.value === 'quran' && (
        <LabelledField label={t('splitMode')}>
          <SegmentedControl
            label={t('splitMode')}
            options={[
              { value: 'juz', label: t('splitByJuz') },
              { value: 'pageRange', label: t('splitByPages') },
            ]}
            value={splitMode.value}
            onChange={splitMode.onChange}
          />
          {splitMode.value === 'pageRange' && (
            <Stepper
              label={t('pagesPerUnit')}
              value={pagesPerUnit.value ?? DEFAULT_PAGES_PER_UNIT}
              min={1}
              max={MAX_PAGES_PER_UNIT}
              onChange={pagesPerUnit.onChange}
            />
          )}
          <AppText variant="caption" color="textMuted">
            {t('partCount', { count: units.length })}
          </AppText>
        </LabelledField>
      )}
    </>
  );
}
