import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zVerdict } from '@/api/generated/zod.gen';
import { CheckedItemCard } from '@/components/customs/CheckedItemCard';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getCountryName } from '@/domain/country';
import {
  ALL_DESTINATIONS,
  type RuleEntry,
  ruleFormSchema,
  type RuleValues,
  toRuleValues,
} from '@/domain/staff/customsRule';
import { useApiForm } from '@/features/forms/useApiForm';
import { removeItemRule, storeRule } from '@/features/staff/customsRules';
import { useLanguage } from '@/i18n/useLanguage';

import { EditorScreen, showEditorSuccess } from './EditorScreen';
import { LastEdit } from './LastEdit';

export function RuleEditor({ scope, subject, rule }: RuleEntry & { scope: string }) {
  const { t } = useTranslation(['staff', 'common']);
  const language = useLanguage();
  const editor = useApiForm({
    schema: ruleFormSchema,
    defaultValues: toRuleValues(rule),
    async onSubmit(input) {
      await storeRule(scope, subject, input);
      showEditorSuccess(t('rules.saved'));
    },
  });
  const { control, setFocus } = editor.form;

  // The server deletes only item rules.
  const buildDeletion = (itemKind: string) => ({
    label: t('rules.delete'),
    title: t('rules.deleteTitle'),
    message: t('rules.deleteMessage', { name: subject.name }),
    async onConfirm() {
      await removeItemRule(scope, itemKind);
      showEditorSuccess(t('rules.deleted'));
    },
  });

  return (
    <EditorScreen
      title={subject.name}
      subtitle={
        scope === ALL_DESTINATIONS ? t('rules.everywhere') : getCountryName(scope, language)
      }
      editor={editor}
      saveLabel={t('rules.save')}
      deletion={rule?.item_kind ? buildDeletion(rule.item_kind) : undefined}
    >
      <Controller
        control={control}
        name="verdict"
        render={({ field }) => (
          <SegmentedControl
            label={t('rules.verdict')}
            options={zVerdict.options.map((value) => ({
              value,
              label: t(`common:verdict.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SectionHeader title={t('rules.notes')} />
      <Card className="gap-3">
        <FormTextField
          control={control}
          name="note_vi"
          label={t('rules.noteVi')}
          autoComplete="off"
          multiline
        />
        <FormTextField
          control={control}
          name="note_en"
          label={t('rules.noteEn')}
          autoComplete="off"
          multiline
        />
      </Card>
      <SectionHeader title={t('rules.source')} />
      <Card className="gap-3">
        <FormTextField
          control={control}
          name="authority"
          label={t('rules.authority')}
          hint={t('rules.authorityHint')}
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('source_url')}
        />
        <FormTextField
          control={control}
          name="source_url"
          label={t('rules.sourceUrl')}
          hint={t('rules.sourceHint')}
          placeholder="https://"
          keyboardType="url"
          autoComplete="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <SectionHeader title={t('rules.preview')} />
      <RulePreview subject={subject} rule={rule} control={control} />
      {rule && <LastEdit record={rule} />}
    </EditorScreen>
  );
}

function RulePreview({ subject, rule, control }: RuleEntry & { control: Control<RuleValues> }) {
  const language = useLanguage();
  const [verdict, note, typedAuthority, sourceUrl] = useWatch({
    control,
    name: ['verdict', `note_${language}`, 'authority', 'source_url'],
  });
  const isTranslated = language === 'vi' && typedAuthority === rule?.authority;
  const authority = isTranslated ? rule.authority_vi : typedAuthority;
  return (
    <CheckedItemCard
      item={{ ...subject, verdict, note, authority, source_url: sourceUrl.trim() }}
    />
  );
}
