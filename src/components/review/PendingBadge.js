import Badge from '../Badge';

const PendingBadge = () => <Badge icon="clock-outline" color="warning" label="Waiting to send" />;

export default PendingBadge;
