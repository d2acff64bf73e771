import { useState } from 'react';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import { useAdminSummary } from '../../hooks/useAdminSummary';
import { formatCount } from '../../utils/text';
import CatalogSection from './catalog/CatalogSection';
import ModerationSection from './moderation/ModerationSection';
import RequestsSection from './requests/RequestsSection';

const appendCount = (label, count) => (count > 0 ? `${label} ${formatCount(count)}` : label);

const AdminScreen = ({ navigation }) => {
  const [section, setSection] = useState('requests');
  const { pendingRequestCount, reportedReviewCount, reloadSummary } = useAdminSummary();

  const sectionOptions = [
    { value: 'requests', label: appendCount('Requests', pendingRequestCount) },
    { value: 'moderation', label: appendCount('Moderation', reportedReviewCount) },
    { value: 'catalog', label: 'Catalog' },
  ];

  const selectSection = (value) => {
    setSection(value);
    reloadSummary();
  };

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Admin">
        {section === 'catalog' && (
          <Button
            variant="primary"
            icon="plus"
            label="New"
            onPress={() => navigation.navigate('NewManga', {})}
          />
        )}
      </StackHeader>
      <ChipGroup options={sectionOptions} selectedValue={section} onSelect={selectSection} />
      {section === 'requests' && <RequestsSection onChange={reloadSummary} />}
      {section === 'moderation' && <ModerationSection onChange={reloadSummary} />}
      {section === 'catalog' && <CatalogSection />}
    </Screen>
  );
};

export default AdminScreen;
