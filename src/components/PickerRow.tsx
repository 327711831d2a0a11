import type {ReactElement} from 'react';
import {useDisclosure} from '../hooks/useDisclosure';
import type {IconName} from '../theme/theme';
import {useIsNarrow} from '../theme/useIsNarrow';
import {AppText} from './AppText';
import {IconCircle} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

interface Props {
  icon: IconName;
  label: string;
  valueText: string;
  renderPicker(closeSheet: () => void): ReactElement;
}

/** A list row that shows a value, and opens a sheet to change it. */
export const PickerRow = ({
  icon,
  label,
  valueText,
  renderPicker,
}: Props): ReactElement => {
  const {isOpen, openSheet, closeSheet} = useDisclosure();
  const widthClassName = useIsNarrow() ? 'max-w-full' : 'max-w-[50%]';
  return (
    <>
      <ListRow
        leading={<IconCircle icon={icon} />}
        title={label}
        trailing={
          <AppText
            color="link"
            isBold
            className={`text-right ${widthClassName}`}>
            {valueText}
          </AppText>
        }
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          {renderPicker(closeSheet)}
        </Sheet>
      )}
    </>
  );
};
