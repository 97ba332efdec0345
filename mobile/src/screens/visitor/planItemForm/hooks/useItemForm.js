import { useNavigation } from '@react-navigation/native';
import { planItemFormSchema } from '@visitor-companion/rules/plan/schemas.js';
import { showPlan } from '#components/plan/showPlan';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { formatDay } from '#i18n/format';
import { saveChanges } from '#services/account';
import { changedFields } from '#services/account/changes';
import { toast } from '#services/feedback';
import { navigationRef } from '#services/navigationRef';
import { adding, changing } from '#services/planChanges';

/** Only what was changed here is sent, so that another device's changes survive. */
function changesFor(item, opening, values) {
  if (!item) return adding(values);
  const fields = changedFields('plan-items', opening, values, item.refused);
  return Object.keys(fields).length ? changing(item, fields) : [];
}

export function useItemForm({ opening, item, params }) {
  const t = useText();
  const navigation = useNavigation();
  const form = useSchemaForm(planItemFormSchema, { defaultValues: opening });
  useLeaveGuard(form);

  function set(fields) {
    form.fill(fields);
    form.clearErrors();
  }

  const save = form.submit(async (values) => {
    await saveChanges(...changesFor(item, opening, values));
    const view = () => showPlan(navigationRef, { tripId: values.trip_id, day: values.day ?? undefined });
    if (params.tripId) return view();
    navigation.goBack();
    const saved = values.day ? t('plan.form.saved', { day: formatDay(values.day) }) : t('plan.form.savedLater');
    toast(saved, { label: t('plan.form.view'), onPress: view });
  });

  return { form, set, save };
}
