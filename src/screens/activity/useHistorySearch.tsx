import {MAX_NOTE_LENGTH} from '@potli/common';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useDebounce} from 'use-debounce';
import {Button, IconButton} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {MonthSheet} from '../../components/MonthSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatMonth} from '../../presentation/formatters';
import type {ActivityFilter} from '../../services/api/ledger';
import {useColors} from '../../theme/theme';
import {useIsNarrow} from '../../theme/useIsNarrow';
import {StatementSheet} from './StatementSheet';

const TYPING_DELAY_MS = 300;

interface HistorySearch {
  filter: Pick<ActivityFilter, 'search' | 'month'>;
  isFiltered: boolean;
  /** The search field, the month picker and the statement button. */
  controls: ReactElement;
}

/** `statementUserId` is the member whose statement the controls offer. A jar has none, and no shops or notes. */
export function useHistorySearch(statementUserId?: string): HistorySearch {
  const {t} = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const monthSheet = useDisclosure();
  const statementSheet = useDisclosure();
  const [text, setText] = useState('');
  const [month, setMonth] = useState<string>();
  const [search] = useDebounce(text.trim() || undefined, TYPING_DELAY_MS);

  const controls = (
    <>
      <View className="flex-row items-center">
        <View className="mr-1 flex-1 flex-row items-center gap-2 rounded-full border border-field bg-card pl-3">
          <Icon name="magnify" size={20} />
          <TextInput
            aria-label={t('ledger.search')}
            placeholder={t(
              statementUserId && !isNarrow
                ? 'ledger.searchHint'
                : 'ledger.search',
            )}
            placeholderTextColor={colors.secondary}
            value={text}
            onChangeText={setText}
            maxLength={MAX_NOTE_LENGTH}
            returnKeyType="search"
            autoCorrect={false}
            maxFontSizeMultiplier={1.5}
            className="min-h-11 min-w-0 flex-1 text-input text-foreground"
          />
          {text !== '' && (
            <IconButton
              icon="close"
              color="secondary"
              label={t('ledger.clearSearch')}
              onPress={() => setText('')}
            />
          )}
        </View>
        <IconButton
          icon="calendar-search"
          label={t('periods.pickMonth')}
          onPress={monthSheet.openSheet}
        />
        {statementUserId ? (
          <IconButton
            icon="file-download-outline"
            label={t('statement.title')}
            onPress={statementSheet.openSheet}
          />
        ) : null}
      </View>
      {month ? (
        <Button
          variant="secondary"
          isCompact
          className="self-start"
          icon="close"
          label={formatMonth(month)}
          accessibilityLabel={t('ledger.allMonths')}
          onPress={() => setMonth(undefined)}
        />
      ) : null}
      {monthSheet.isOpen && (
        <MonthSheet
          month={month}
          onSelect={setMonth}
          onClose={monthSheet.closeSheet}
        />
      )}
      {statementSheet.isOpen && statementUserId ? (
        <StatementSheet
          userId={statementUserId}
          month={month}
          onClose={statementSheet.closeSheet}
        />
      ) : null}
    </>
  );
  return {
    filter: {search, month},
    isFiltered: Boolean(search ?? month),
    controls,
  };
}
