import { DetailRow } from '@/core/components/detail-row';
import { PickerRow } from '@/core/components/picker-row';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t, translateMessage } from '@/core/i18n/translate';
import { useRadioOptions } from '@/features/parameters/presentation/use-radio-options';

import {
  type ImportAnswer,
  type ImportQuestion,
  QUESTION_OPTIONS,
} from '../../domain/import-result';
import { type ItemsStep, useImport } from '../import-store';

/** What is ambiguous in the file, and the radio of its sites. */
export function ImportOptions({ step }: { readonly step: ItemsStep }) {
  const { questions, sites } = step.result;
  if (questions.length === 0 && sites.length === 0) return null;
  return (
    <Section>
      {questions.map((question) => (
        <QuestionRow
          key={question.id}
          question={question}
          answer={step.answers[question.id] ?? question.answer!}
        />
      ))}
      {sites.length > 0 && <RadioRow />}
    </Section>
  );
}

interface QuestionRowProps {
  readonly question: ImportQuestion;
  readonly answer: ImportAnswer;
}

function QuestionRow({ question, answer }: QuestionRowProps) {
  const answerQuestion = useImport((state) => state.answerQuestion);
  const title = t(`importQuestion.${question.id}`);
  return (
    <DetailRow label={title} detail={translateMessage(question.detail)}>
      <SegmentedControl<ImportAnswer>
        label={title}
        options={QUESTION_OPTIONS[question.id]}
        value={answer}
        getOptionLabel={(option) => t(`importAnswer.${option}`)}
        onChange={(value) => answerQuestion({ [question.id]: value })}
      />
    </DetailRow>
  );
}

function RadioRow() {
  const radioName = useImport((state) => state.radioName);
  const setRadioName = useImport((state) => state.setRadioName);
  const options = [
    { name: null, detail: t('importRadioCurrentDetail') },
    ...useRadioOptions(),
  ];
  return (
    <PickerRow
      label={t('radio')}
      accessibilityLabel={t('radio')}
      options={options}
      value={options.find(({ name }) => name === radioName)}
      getOptionLabel={({ name }) => name ?? t('importRadioCurrent')}
      getOptionDetail={({ detail }) => detail}
      onChange={({ name }) => setRadioName(name)}
    />
  );
}
