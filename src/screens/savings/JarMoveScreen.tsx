import {getRemainingPaise} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {Card, RowCard} from '../../components/Card';
import {ChipGroup} from '../../components/ChoiceControls';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {FieldGroup} from '../../components/TextField';
import {SubmitButton} from '../../components/WriteButton';
import {amountFormSchema, getTypedPaise} from '../../forms/amountText';
import {isInProgress} from '../../hooks/useAsyncAction';
import {useLiveRefusal} from '../../hooks/useLiveRefusal';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import {useZodForm} from '../../hooks/useZodForm';
import {
  describeAvailableLimit,
  describeForecast,
} from '../../presentation/descriptions';
import type {ScreenProps} from '../../routes/types';
import {type JarDirection, savingsApi} from '../../services/api/savings';
import {JarLoader, type JarView} from './JarLoader';
import {JarRing} from './JarRing';
import {describeMoveEffect} from './savingAdvice';

const PRESETS_PAISE = [10_00, 50_00, 100_00];

const JarMoveForm = ({
  jar,
  overview,
  direction,
}: JarView & {direction: JarDirection}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const write = useMoneyWrite('jar_move', jar.id, overview.user.id);
  const {control, handleSubmit, watch} = useZodForm(amountFormSchema, {
    amountPaise: '',
  });
  const [selectedJarId, setSelectedJarId] = useState<string>();
  const isDeposit = direction === 'deposit';
  useScreenTitle(t(`jarDirections.${direction}.title`));

  const otherJars = overview.savingsJars.filter(({id}) => id !== jar.id);
  const destination = otherJars.find(({id}) => id === selectedJarId);
  const availablePaise = isDeposit
    ? overview.account.balancePaise
    : jar.balancePaise;
  const presetsPaise = [
    ...PRESETS_PAISE,
    isDeposit ? getRemainingPaise(jar) : jar.balancePaise,
  ].filter(preset => preset <= availablePaise);
  const typedPaise = getTypedPaise(watch('amountPaise'));
  const isOverBalance = typedPaise > availablePaise && !isInProgress(write);
  const savingsJars = overview.savingsJars.map(other =>
    other === destination
      ? {...other, balancePaise: other.balancePaise + typedPaise}
      : other,
  );
  useLiveRefusal(write, isOverBalance);

  const submitForm = handleSubmit(async ({amountPaise}) => {
    const request = destination
      ? savingsApi.transferMoney(jar.id, {
          destinationJarId: destination.id,
          amountPaise,
        })
      : savingsApi.moveMoney(jar.id, direction, {amountPaise});
    if (!isOverBalance) {
      await write.sendWrite(request, amountPaise, () => navigation.goBack());
    }
  });

  // In the footer, the effect on the goal stays visible above the keyboard.
  const footer = (
    <>
      {typedPaise > 0 &&
        typedPaise <= availablePaise &&
        !isInProgress(write) && (
          <Notice
            tone={isDeposit ? 'positive' : 'warning'}
            icon="calendar-clock"
            message={describeMoveEffect(
              {...overview, savingsJars},
              jar,
              isDeposit ? typedPaise : -typedPaise,
            )}
          />
        )}
      <SubmitButton
        write={write}
        label={
          destination
            ? t('savings.moveTo', destination)
            : t(`jarDirections.${direction}.submit`)
        }
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <RowCard>
        <ListRow
          leading={<JarRing jar={jar} size={48} />}
          title={jar.goalName}
          subtitle={describeForecast(jar)}
        />
      </RowCard>
      <Card>
        <AmountField
          control={control}
          name="amountPaise"
          label={t('fields.amount')}
          hint={t(`jarDirections.${direction}.available`, {availablePaise})}
          liveError={
            isOverBalance ? describeAvailableLimit(availablePaise) : undefined
          }
          isLarge
          autoFocus
          presetsPaise={presetsPaise}
        />
        {!isDeposit && otherJars.length > 0 && (
          <FieldGroup label={t('savings.destination')}>
            <ChipGroup
              label={t('savings.destination')}
              choices={[
                {value: undefined, label: t('child.balance')},
                ...otherJars.map(other => ({
                  value: other.id,
                  label: other.goalName,
                })),
              ]}
              value={destination?.id}
              onChange={setSelectedJarId}
            />
          </FieldGroup>
        )}
      </Card>
    </Screen>
  );
};

const JarMoveScreen = ({
  route: {params},
}: ScreenProps<'JarMove'>): ReactElement => (
  <JarLoader {...params}>
    {view => <JarMoveForm {...view} direction={params.direction} />}
  </JarLoader>
);

export default JarMoveScreen;
