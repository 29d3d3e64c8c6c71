import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/src/components/form-text-field';
import { SegmentedControl } from '@/src/components/segmented-control';
import { Text } from '@/src/components/text';
import { spacing } from '@/src/theme/spacing';

import { describeSelectionRule } from './group-texts';
import { parseCount } from './product-schema';
import { useProductFields, type GroupPath } from './use-product-fields';

const REQUIREMENTS = ['optional', 'required'] as const;
const BOUNDS = ['min', 'max'] as const;

export function SelectionRuleFields({ path }: { path: GroupPath }) {
  const { t } = useTranslation();
  const { control, setValue, revalidateFields } = useProductFields();
  const [required, minText, maxText] = useWatch({ control, name: [`${path}.required`, `${path}.min`, `${path}.max`] });
  const min = parseCount(minText);
  const max = parseCount(maxText);
  const optionCount = useWatch({ control, name: `${path}.options`, compute: (options) => options.length });
  const ruleText = max <= optionCount ? describeSelectionRule(t, required, min, max) : undefined;
  const revalidateBounds = () => revalidateFields(`${path}.min`, `${path}.max`);

  function changeRequirement(requirement: (typeof REQUIREMENTS)[number]): void {
    const isRequired = requirement === 'required';
    setValue(`${path}.required`, isRequired, { shouldDirty: true });
    // A minimum above 1 is the user's own choice, and is valid either way.
    if (Number.isNaN(min) || min <= 1) setValue(`${path}.min`, isRequired ? '1' : '0', { shouldDirty: true });
    revalidateBounds();
  }

  return (
    <>
      <SegmentedControl
        segments={REQUIREMENTS.map((value) => ({ value, label: t(`product.groups.${value}`) }))}
        value={required ? 'required' : 'optional'}
        onChange={changeRequirement}
      />
      <View style={styles.rule}>
        <View style={styles.bounds}>
          {BOUNDS.map((bound) => (
            <FormTextField
              key={bound}
              control={control}
              name={`${path}.${bound}`}
              label={t(`product.groups.${bound}`)}
              keyboardType="number-pad"
              selectTextOnFocus
              isLtr
              onChangeText={revalidateBounds}
              containerStyle={styles.bound}
            />
          ))}
        </View>
        {ruleText && <Text variant="detail">{ruleText}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rule: { gap: spacing.xs },
  bounds: { flexDirection: 'row', gap: 10 },
  bound: { flex: 1 },
});
