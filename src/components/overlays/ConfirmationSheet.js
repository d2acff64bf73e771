import BottomSheet from './BottomSheet';
import Confirmation from './Confirmation';

/** `sheet` comes from useSheet. Other props go to Confirmation. */
const ConfirmationSheet = ({ sheet, ...confirmationProps }) => (
  <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close}>
    <Confirmation {...confirmationProps} onClose={sheet.close} />
  </BottomSheet>
);

export default ConfirmationSheet;
