import Compass from 'lucide-react-native/icons/compass';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../../components/molecules/ListSection';
import { ChoiceRow } from '../../components/organisms/ChoiceRow';
import { getDefaultAsrSchool, getDefaultMethod } from '../../features/prayerTimes/countryDefaults';
import { getMethodAngles, METHOD_IDS } from '../../features/prayerTimes/methods';
import {
  ASR_SCHOOLS,
  HIGH_LATITUDE_RULES,
  resolveSettings,
  usesHighLatitudeRule,
} from '../../features/prayerTimes/prayerSettings';
import type { TimetableInput } from '../../features/prayerTimes/timetable';
import { updatePrayerSettings } from '../../store/prayerStore';

/** Choosing the country's own method or school stores null, so that it changes with the location. */
export function MethodSection({ location, settings }: TimetableInput): ReactElement {
  const { t } = useTranslation('prayer');
  const { method, asrSchool, highLatitudeRule } = resolveSettings(settings, location.countryCode);
  const defaultMethod = getDefaultMethod(location.countryCode);
  const defaultSchool = getDefaultAsrSchool(location.countryCode);
  const getTitle = (choice: string, isDefault: boolean): string =>
    isDefault ? t('countryDefault', { choice }) : choice;

  const methodOptions = [defaultMethod, ...METHOD_IDS.filter(id => id !== defaultMethod)].map(
    id => {
      const { fajrAngle, ishaAngle, ishaInterval } = getMethodAngles(id);
      return {
        value: id,
        title: getTitle(t(id), id === defaultMethod),
        subtitle:
          ishaInterval > 0
            ? t('methodInterval', { fajrAngle, ishaInterval })
            : t('methodAngles', { fajrAngle, ishaAngle }),
      };
    },
  );

  return (
    <ListSection>
      <ChoiceRow
        icon={Compass}
        title={t('method')}
        options={methodOptions}
        value={method}
        onChange={id => updatePrayerSettings({ method: id === defaultMethod ? null : id })}
      />
      <ChoiceRow
        icon={CloudSun}
        title={t('asrSchool')}
        options={ASR_SCHOOLS.map(school => ({
          value: school,
          title: getTitle(t(school), school === defaultSchool),
          subtitle: t(`${school}Hint`),
        }))}
        value={asrSchool}
        onChange={school =>
          updatePrayerSettings({ asrSchool: school === defaultSchool ? null : school })
        }
      />
      {usesHighLatitudeRule(method, location.latitude) && (
        <ChoiceRow
          icon={SunMoon}
          title={t('highLatitudeRule')}
          options={HIGH_LATITUDE_RULES.map(rule => ({
            value: rule,
            title: t(rule),
            subtitle: t(`${rule}Hint`),
          }))}
          value={highLatitudeRule}
          onChange={rule => updatePrayerSettings({ highLatitudeRule: rule })}
        />
      )}
    </ListSection>
  );
}
