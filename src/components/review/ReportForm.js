import { useState } from 'react';
import { View } from 'react-native';
import { LABELS_BY_REPORT_REASON } from '../../constants/reportReasons';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import AppText from '../AppText';
import Button from '../Button';
import CheckIndicator from '../CheckIndicator';
import MenuRow from '../MenuRow';
import Notice from '../Notice';

const ReportForm = ({ reviewId, onClose }) => {
  const { safety, showToast } = useServices();
  const [selectedReason, setSelectedReason] = useState(null);

  const sendReportAction = useAsyncAction(async () => {
    await safety.reportReview(reviewId, selectedReason);
    onClose();
    showToast({ message: 'Report sent. Thank you.' });
  });

  return (
    <>
      <AppText role="heading" variant="heading">
        What's wrong?
      </AppText>
      <AppText variant="caption" color="textMuted">
        Only our operators see reports.
      </AppText>
      <View role="radiogroup">
        {Object.entries(LABELS_BY_REPORT_REASON).map(([reason, { description }]) => (
          <MenuRow
            key={reason}
            role="radio"
            aria-checked={reason === selectedReason}
            label={description}
            onPress={() => setSelectedReason(reason)}
          >
            <CheckIndicator isChecked={reason === selectedReason} />
          </MenuRow>
        ))}
      </View>
      {sendReportAction.errorMessage && <Notice message={sendReportAction.errorMessage} />}
      <Button
        isLarge
        variant="primary"
        label="Send report"
        isDisabled={!selectedReason}
        isBusy={sendReportAction.isRunning}
        onPress={sendReportAction.run}
      />
    </>
  );
};

export default ReportForm;
