import {newFeedbackSchema} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/ChoiceControls';
import {FormScreen} from '../../components/FormScreen';
import {ResultView} from '../../components/ResultView';
import {FieldGroup, TextField} from '../../components/TextField';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {feedbackApi} from '../../services/api/feedback';

const TOPICS = ['question', 'problem', 'idea'] as const;

const FeedbackScreen = (): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const [isSent, setIsSent] = useState(false);
  const {control, handleSubmit, watch} = useZodForm(newFeedbackSchema, {
    topic: 'question',
    message: '',
  });
  const topic = useController({control, name: 'topic'}).field;
  const characterCount = [...watch('message')].length;
  if (isSent) {
    return (
      <ResultView
        title={t('feedback.sent')}
        message={t('feedback.sentMessage')}
      />
    );
  }
  return (
    <FormScreen
      write={write}
      submitLabel={t('feedback.submit')}
      hasUnsavedChanges={characterCount > 0}
      onSubmit={handleSubmit(feedback =>
        write.sendWrite(feedbackApi.sendFeedback(feedback), () =>
          setIsSent(true),
        ),
      )}>
      <Card>
        <FieldGroup label={t('feedback.topic')}>
          <ChipGroup
            label={t('feedback.topic')}
            choices={TOPICS.map(value => ({
              value,
              label: t(`feedbackTopics.${value}`),
            }))}
            value={topic.value}
            onChange={topic.onChange}
          />
        </FieldGroup>
        <TextField
          control={control}
          name="message"
          label={t('feedback.message')}
          hint={t('feedback.hint', {characterCount})}
          multiline
          autoFocus
        />
      </Card>
    </FormScreen>
  );
};

export default FeedbackScreen;
